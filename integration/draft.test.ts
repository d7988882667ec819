import {isAndroid, launch, launchEditing} from './phone';

test('the draft outlives a recreated activity and then a restart', async () => {
  const phone = await launchEditing();
  await phone.recreateActivity();
  expect(await phone.textIn('Diameter')).toBe('800');
  await phone.library.cleanup();
  await phone.pass(1000);
  await phone.launch();
  expect(await phone.textIn('Diameter')).toBe('800');
});

test('Back asks before the draft is lost, and only leaving forgets it', async () => {
  const phone = await launchEditing();
  await phone.back();
  await phone.sees('Leave without saving?');
  await (isAndroid ? phone.back() : phone.press('Keep editing'));
  await phone.recreateActivity();
  expect(await phone.textIn('Diameter')).toBe('800');

  await phone.back();
  await phone.press('Leave');
  await phone.sees('No calculations yet');
  await phone.launch();
  await phone.sees('No calculations yet');
});

test('a saved calculation leaves no draft', async () => {
  const phone = await launchEditing();
  await phone.press('Save');
  await phone.control('View positions');
  await phone.launch();
  await phone.control('New calculation');
});

describe('a render error', () => {
  const TITLE = 'This screen could not be shown';
  let broken;
  beforeEach(() => {
    broken = false;
    jest.spyOn(console, 'error').mockImplementation();
    jest.doMock('../src/components/form/SaveBar', () => {
      const {SaveBar} = jest.requireActual('../src/components/form/SaveBar');
      return {
        SaveBar(props) {
          if (broken) throw new Error('The bar broke.');
          return require('react').createElement(SaveBar, props);
        },
      };
    });
  });
  afterEach(() => jest.dontMock('../src/components/form/SaveBar'));

  async function crashed() {
    const phone = await launchEditing();
    broken = true;
    await phone.fill({Diameter: ''});
    await phone.sees(TITLE);
    return phone;
  }

  test('leaves the draft as it last could be shown', async () => {
    const phone = await crashed();
    broken = false;
    await phone.press('Back to the calculation');
    expect(await phone.textIn('Diameter')).toBe('800');
  });

  test('at every launch can be escaped, with a copy of the draft', async () => {
    const phone = await crashed();
    await phone.launch();
    await phone.press('Back to the calculation', 'Share the draft');
    await phone.until(() => expect(phone.native.shared[0].message).toContain('"8000"'));
    await phone.press('Discard the draft', 'Discard');
    await phone.sees('No calculations yet');
    await phone.launch();
    await phone.sees('No calculations yet');
  });
});

test('a glove’s second tap is dropped, and a screen reader’s press is not', async () => {
  const phone = await launch();
  await phone.touch('New calculation', 1000);
  await phone.touch('Back', 1300);
  await phone.field('Diameter');
  await phone.press('Back');
  await phone.touch('New calculation', 1600);
  await phone.field('Diameter');
});
