import type {Tabs} from './types';

/** A phone runs one copy of the app, so there is nobody to wait for or to tell. */
export const tabs: Tabs = {
  exclusively: job => job(true),
  announce: () => undefined,
  onAnnounced: () => undefined,
  claim: () => () => undefined,
  claims: async () => [],
  released: async () => undefined,
  acrossReload: () => undefined,
};
