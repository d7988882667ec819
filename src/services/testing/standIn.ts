import {startServices} from '..';
import {SimulatedInstrument} from '../../../simulator/instrument';
import {StandIn} from '../../../simulator/standIn';
import {memoryDevice} from './device';

export const pass = ms => jest.advanceTimersByTimeAsync(ms);

/** The services, connected to a stand-in. Needs fake timers. `wrap` can stand between the two. */
export async function paired({build = {}, device = memoryDevice(), wrap = client => client} = {}) {
  const standIn = new StandIn(new SimulatedInstrument(build));
  const dials = [];
  const services = await startServices(device, async (host, signal) => {
    dials.push(Date.now());
    return wrap(await standIn.dial(host, signal));
  });
  const instrument = await services.fleet.add('127.0.0.1', {onRetry: () => undefined});
  await pass(0);
  const connection = services.fleet.connection(instrument.id);
  dials.length = 0;
  return {
    ...services,
    standIn,
    instrument,
    connection,
    dials,
    state: () => connection.state.getState(),
  };
}
