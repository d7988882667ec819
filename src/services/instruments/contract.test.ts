import {SimulatedInstrument} from '../../../simulator/instrument';
import {StandIn} from '../../../simulator/standIn';
import {verify} from '../reports/verification';
import {afterTest, dialUntilTestEnds, overHttp} from '../testing/network';
import {Refusal} from './errors';
import {MODELS} from './models';

const ISOKINETIC = ['isoStd', 'isoEvo', 'isoLite', 'velocityProfile'];
const FLOW = ['constFlow', 'autoFlow', 'flow2'];
const PRELIMINARY = ['ambGas', 'ambPm', 'ambHv'];
const BUILDS = [
  ...[...ISOKINETIC, ...FLOW, ...PRELIMINARY].map(model => ({
    model,
    firmware: '2021.0',
    highSpeed: true,
  })),
  {model: 'velocityProfile', firmware: '2020.04.1', highSpeed: false},
];
const POINTS = [
  {line: 1, index: 1, depthMm: 117},
  {line: 1, index: 2, depthMm: 683, offsetMm: 250},
];

async function inMemory(build) {
  const instrument = new SimulatedInstrument(build);
  afterTest(() => instrument.switchOff());
  return {instrument, dial: () => dialUntilTestEnds(new StandIn(instrument).dial, 'stand-in')};
}

const refusal = async (call, words) => {
  await expect(call).rejects.toBeInstanceOf(Refusal);
  await expect(call).rejects.toThrow(words);
};

test('the table has the ten models', () => {
  expect(Object.keys(MODELS)).toEqual([...ISOKINETIC, ...FLOW, ...PRELIMINARY]);
});

describe.each([
  ['the stand-in', inMemory],
  ['HTTP', overHttp],
])('%s', (_, setUp) => {
  describe.each(BUILDS)('$model on $firmware', build => {
    const isokinetic = ISOKINETIC.includes(build.model);
    let client;
    let instrument;
    beforeEach(async () => {
      const made = await setUp(build);
      instrument = made.instrument;
      client = await made.dial();
    });

    test('says what it is and how it is, also live', async () => {
      expect(client.identity).toMatchObject({...build, simulated: true});
      const idle = {
        state: 'idle',
        run: 0,
        elapsedS: 0,
        flowLmin: 0,
        batteryPct: 87,
        tempsC: isokinetic ? [150.2, 120.5, 21.4] : [21.4],
      };
      expect(await client.getStatus()).toEqual(idle);
      expect(await new Promise(heard => client.watchStatus(heard).catch(heard))).toEqual(idle);
    });

    test('keeps the time that it is given', async () => {
      const time = Date.parse('2030-02-03T04:05:06Z');
      await client.setClock(new Date(time));
      expect(Math.abs((await client.getClock()) - time)).toBeLessThan(5000);
    });

    test('hands over its two reports whole, with progress', async () => {
      const listing = await client.listReports();
      expect(listing.map(({title}) => title)).toEqual(['Morning run', 'Midday run']);
      const verdicts = [];
      for (const listed of listing) {
        const steps = [];
        const report = await client.downloadReport(listed.remoteId, build, step =>
          steps.push(step),
        );
        expect(report).toEqual({...instrument.report(listed.remoteId, false), ...listed});
        expect(steps[0].bytesDone).toBeLessThan(steps[0].bytesTotal);
        expect(steps.at(-1).bytesDone).toBe(steps[0].bytesTotal);
        verdicts.push(verify(report).verdict);
      }
      if (isokinetic) expect(verdicts).toEqual(['pass', 'fail']);
      await refusal(client.downloadReport('../1', build, jest.fn()), 'no such report');
      if (!build.highSpeed)
        await refusal(client.downloadReport('1', {highSpeed: true}, jest.fn()), 'no high-speed');
    });

    test('takes a plan only if it samples isokinetically', async () => {
      const sent = client.sendPlan(5.5, POINTS, 'plan-1');
      if (!isokinetic) return refusal(sent, 'no plan');
      await sent;
      expect((await client.getStatus()).plan).toEqual({id: 'plan-1', nozzleMm: 5.5, pointCount: 2});
      expect(instrument.plan.points).toEqual(POINTS);
      await client.start();
      await client.stop();
      expect((await client.downloadReport('3', build, jest.fn())).planId).toBe('plan-1');
    });

    test('runs, unless it is preliminary, and refuses the clock meanwhile', async () => {
      if (PRELIMINARY.includes(build.model)) return refusal(client.start(), 'cannot be controlled');
      for (const [command, state] of [
        ['start', 'sampling'],
        ['pause', 'paused'],
        ['start', 'sampling'],
      ]) {
        await client[command]();
        expect(await client.getStatus()).toMatchObject({state, run: 1});
        await refusal(client.setClock(new Date(0)), 'Stop sampling before setting the clock.');
      }
      expect(Math.round((Date.now() - (await client.getClock())) / 60_000)).toBe(7);
      await client.stop();
      expect((await client.getStatus()).state).toBe('idle');
      expect((await client.listReports()).at(-1).title).toBe('Run 1');
    });
  });
});
