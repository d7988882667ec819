import {createStore, del, get, keys, set} from 'idb-keyval';
import type {Files} from './types';

const store = createStore('isokinetic-reports', 'files');

export const files: Files = {
  // A download stays in memory, and a write is one transaction, so nothing partial is ever stored.
  tidy: async () => undefined,
  list: () => keys<string>(store),
  async read(name) {
    const text = await get<string>(name, store);
    if (text === undefined) throw new Error('Its file is missing.');
    return text;
  },
  write: (name, text) => set(name, text, store),
  remove: name => del(name, store),
};
