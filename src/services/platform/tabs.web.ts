import {createStore} from 'idb-keyval';
import type {Tabs} from './types';

const NAME = 'isokinetic-storage';
const channel = new BroadcastChannel(NAME);

/** Browsers give Web Locks only to HTTPS and localhost. */
const locks: LockManager | undefined = navigator.locks;

const withLockStore = createStore('isokinetic-lock', 'lock');

/** IndexedDB runs one writing transaction at a time across tabs, and keeps it open while it has requests. */
function insideTransaction<T>(job: () => Promise<T>): Promise<T> {
  return withLockStore(
    'readwrite',
    store =>
      new Promise<T>((resolve, reject) => {
        let isRunning = true;
        const keepOpen = (): void => {
          if (isRunning) store.count().onsuccess = keepOpen;
        };
        const turn = store.count();
        turn.onerror = () => reject(turn.error);
        turn.onsuccess = () => {
          keepOpen();
          job()
            .then(resolve, reject)
            .finally(() => (isRunning = false));
        };
      }),
  );
}

/** Session storage is written at once. A browser may refuse it, and then only the store counts. */
function inSession<T>(job: (session: Storage) => T): T | undefined {
  try {
    return job(sessionStorage);
  } catch {
    return undefined;
  }
}

function acrossReload(name: string, lastText: () => string): string | undefined {
  const key = `${NAME}.${name}`;
  const take = (): string | undefined =>
    inSession(session => {
      const text = session.getItem(key) ?? undefined;
      session.removeItem(key);
      return text;
    });
  addEventListener('pagehide', () => inSession(session => session.setItem(key, lastText())));
  // A page that comes back from the browser's cache goes on, so its text would grow old.
  addEventListener('pageshow', take);
  return take();
}

const LAST_TURN = 'isokinetic-last-turn';
let holdsLastTurn = false;

/** The tab that had the last turn holds this lock. Stealing it tells that tab, and waits for nobody. */
function takeLastTurn(manager: LockManager): Promise<void> {
  return new Promise(taken => {
    const hold = (): Promise<never> => {
      holdsLastTurn = true;
      taken();
      return new Promise(() => undefined);
    };
    manager.request(LAST_TURN, {steal: true}, hold).catch(() => {
      holdsLastTurn = false;
      taken();
    });
  });
}

export const tabs: Tabs = {
  async exclusively(job) {
    if (!locks) return insideTransaction(() => job(false));
    return locks.request(NAME, async () => {
      const hadLastTurn = holdsLastTurn;
      if (!hadLastTurn) await takeLastTurn(locks);
      return job(hadLastTurn);
    });
  },
  announce: keys => channel.postMessage(keys),
  onAnnounced: then => channel.addEventListener('message', ({data}) => then(data)),
  claim(name) {
    let release = (): void => undefined;
    const released = new Promise<void>(resolve => (release = resolve));
    locks?.request(name, () => released);
    return release;
  },
  async claims() {
    const held = (await locks?.query())?.held ?? [];
    return held.flatMap(({name, mode}) => (name && mode === 'exclusive' ? name : []));
  },
  released: async name => locks?.request(name, {mode: 'shared'}, () => undefined),
  acrossReload,
};
