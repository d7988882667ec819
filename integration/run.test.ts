import {storedTexts} from '../bench/seed';
import {setUpRun} from '../src/services/runs/testing/runs';
import {launch} from './phone';

const MINUTE_MS = 60_000;

test('the countdown outlives a restart and vibrates once, and the screen is awake only in a run', async () => {
  const texts = await storedTexts({runs: [{...setUpRun(), position: 0}]});
  const phone = await launch({values: new Map(Object.entries(texts))});
  await phone.press(/^Continue run 1/, 'Start');
  await phone.fill({Δp: '80'});
  const startMs = Date.now();

  await phone.launch();
  jest.setSystemTime(startMs + 3 * MINUTE_MS);
  const vibrate = jest.spyOn(phone.rn.Vibration, 'vibrate').mockImplementation();
  await phone.press(/^Continue run 1/);
  await phone.sees(/^(5:00|4:5\d)$/);
  expect(await phone.textIn('Δp')).toBe('80');
  expect(phone.native.isKeptAwake).toBe(true);

  await phone.press('Pause');
  await phone.pass(10 * MINUTE_MS);
  await phone.press('Resume');
  await phone.pass(4 * MINUTE_MS);
  expect(vibrate).not.toHaveBeenCalled();
  await phone.pass(MINUTE_MS);
  await phone.sees('Time is up');
  await phone.fill({'Meter reading': '1135'});
  await phone.pass(MINUTE_MS);
  expect(vibrate).toHaveBeenCalledTimes(1);

  await phone.back();
  await phone.until(() => expect(phone.native.isKeptAwake).toBe(false));
});
