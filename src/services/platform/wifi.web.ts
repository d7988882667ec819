import type {Wifi} from './types';

async function unavailable(): Promise<never> {
  throw new Error('A browser cannot scan for or join Wi-Fi networks.');
}

export const wifi: Wifi = {
  ability: 'none',
  current: async () => ({}),
  scan: unavailable,
  join: unavailable,
  holdRoute: async () => undefined,
};
