import {tabs} from '../platform/tabs';
import {createQueue} from '../storage/queue';
import {memoryStore} from './memoryStore';
import {memoryTransfer} from './memoryTransfer';

/** One browser's store. Each call of `openTab` gives a device on it, with a `close`. */
export function memoryBrowser(values = {}) {
  const queue = createQueue();
  let lastInTurn;
  const open = new Set();
  const claims = new Map();
  function openTab() {
    const tab = {listeners: [], releases: []};
    open.add(tab);
    const own = {
      exclusively: job =>
        queue(() => {
          const hadLastTurn = lastInTurn === tab;
          lastInTurn = tab;
          return job(hadLastTurn);
        }),
      announce: keys =>
        open.forEach(other => other !== tab && other.listeners.forEach(listener => listener(keys))),
      onAnnounced: listener => tab.listeners.push(listener),
      claim(name) {
        let release;
        claims.set(name, new Promise(resolve => (release = () => resolve(claims.delete(name)))));
        tab.releases.push(release);
        return release;
      },
      claims: async () => [...claims.keys()],
      released: async name => claims.get(name),
      acrossReload: tabs.acrossReload,
    };
    const close = () => [open.delete(tab), tab.releases.forEach(release => release())];
    return memoryDevice({values, tabs: own, close});
  }
  return {values, openTab};
}

/** A device in memory. Its `values` and `texts` can be handed to another, as across a restart. */
export function memoryDevice({values = {}, texts = {}, ...more} = {}) {
  const listeners = [];
  return {
    values,
    texts,
    store: memoryStore(values),
    // A test or another device may write to `values` at any time.
    tabs: {...tabs, exclusively: job => job(false)},
    files: {
      list: async () => Object.keys(texts),
      tidy: async () => undefined,
      read: async name => texts[name] ?? Promise.reject(new Error('Its file is missing.')),
      write: async (name, text) => void (texts[name] = text),
      remove: async name => void Reflect.deleteProperty(texts, name),
    },
    transfer: memoryTransfer(),
    wifi: {holdRoute: async () => undefined},
    onForeground: listener => listeners.push(listener),
    returnToForeground: () => listeners.forEach(listener => listener()),
    ...more,
  };
}
