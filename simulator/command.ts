import {messageOf} from '../src/services/text/words';
import {Simulator} from './server';

const DEFAULT_PORT = 15260;

export function fail(error: unknown): never {
  console.error(messageOf(error));
  process.exit(1);
}

/** The port that an environment variable sets, if it does. 0 takes any free one. */
export function portFrom(name: string): number | undefined {
  const text = process.env[name]?.trim();
  if (!text) return undefined;
  return /^\d+$/.test(text) && Number(text) <= 65_535
    ? Number(text)
    : fail(`${name} must be a whole number up to 65535, not "${text}".`);
}

/** Starts a simulator, on a free port if the default one is taken. Returns the line to print. */
export async function startSimulator(): Promise<string> {
  const port = portFrom('SIMULATOR_PORT');
  const simulator = new Simulator();
  await simulator
    .listen(port ?? DEFAULT_PORT)
    .catch(error =>
      port === undefined
        ? simulator.listen(0)
        : fail(`Cannot start the simulator on port ${port} (${messageOf(error)}).`),
    );
  return `Simulator: add the address ${simulator.host} in the app; its controls are at http://${simulator.host}`;
}
