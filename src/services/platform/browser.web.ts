import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {tabs} from './tabs.web';
import type {Browser, BrowserState} from './types';

const CHECK_EVERY_MS = 60 * 60_000;
const TAB_PREFIX = 'tab.';

/** Browsers give these two only to HTTPS and localhost. */
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
const storage: StorageManager | undefined = navigator.storage;

const state = createStore<BrowserState>(() => ({
  offline: workers ? 'preparing' : 'unsupported',
  hasUpdate: false,
  persistence: storage ? 'unasked' : 'unsupported',
}));

let registration: ServiceWorkerRegistration | undefined;
/** A newer worker has taken over, while this page still runs the old version. */
let isOutdated = false;

function showWorkers(): void {
  const {installing, waiting, active} = registration ?? {};
  const withoutActive = installing || waiting ? 'preparing' : 'failed';
  state.setState({
    offline: active ? 'ready' : withoutActive,
    hasUpdate: isOutdated || Boolean(active && waiting),
  });
}

function followInstalling(): void {
  registration?.installing?.addEventListener('statechange', showWorkers);
  showWorkers();
}

/** Downloads the app for offline use, or its newer version. With no network, a later check does. */
async function check(container: ServiceWorkerContainer): Promise<void> {
  try {
    if (registration?.active) await registration.update();
    else {
      registration = await container.register('./sw.js');
      registration.addEventListener('updatefound', followInstalling);
      followInstalling();
    }
  } catch {
    showWorkers();
  }
}

function keepUpToDate(container: ServiceWorkerContainer): void {
  let hadController = container.controller !== null;
  container.addEventListener('controllerchange', () => {
    isOutdated = hadController;
    hadController = true;
    showWorkers();
  });
  const checkIfVisible = (): void => void (document.hidden || check(container));
  window.addEventListener('load', () => check(container));
  // An installed app can stay open for weeks, and the browser by itself looks only at a launch.
  window.addEventListener('online', checkIfVisible);
  document.addEventListener('visibilitychange', checkIfVisible);
  setInterval(checkIfVisible, CHECK_EVERY_MS);
}

const ownTab = TAB_PREFIX + uuid();
tabs.claim(ownTab);
if (workers) keepUpToDate(workers);
storage?.persisted().then(
  isGranted => isGranted && state.setState({persistence: 'granted'}),
  () => undefined,
);

export const browser: Browser = {
  state,
  isOnHttps: location.protocol === 'https:',
  async askToPersist() {
    if (!storage) return;
    const isGranted = await storage.persist().catch(() => false);
    state.setState({persistence: isGranted ? 'granted' : 'refused'});
  },
  async hasOtherTabs() {
    return (await tabs.claims()).some(name => name.startsWith(TAB_PREFIX) && name !== ownTab);
  },
  startUpdate() {
    const waiting = registration?.waiting;
    if (!waiting) return location.reload();
    waiting.addEventListener(
      'statechange',
      () => waiting.state === 'activated' && location.reload(),
    );
    waiting.postMessage({type: 'SKIP_WAITING'});
  },
};
