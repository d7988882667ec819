import type {Browser} from './types';

/** A phone's system installs and updates the app, and never clears its data unasked. */
export const browser: Browser | undefined = undefined;
