import {launch, launchEditing} from './phone';

test('a problem’s message opens its step, which outlives a restart', async () => {
  const phone = await launchEditing();
  await phone.press('Traverse, not complete');
  await phone.fill({'Δp 2': '12abc'});
  await phone.press(/^Nozzle/);
  await phone.control('Traverse, has a problem');
  await phone.press(/Check “Δp 2”/);
  await phone.pass(1000);
  await phone.launch();
  expect(await phone.textIn('Δp 2')).toBe('12abc');
});

test('a new calculation starts with the operator from Settings', async () => {
  const phone = await launch();
  await phone.press('Settings');
  await phone.fill({Operator: 'Day shift'});
  await phone.sees('Saved');
  await phone.launch();
  await phone.press('New calculation');
  expect(await phone.textIn('Operator')).toBe('Day shift');
});
