/** Browsers give a wake lock only to HTTPS and localhost. */
const wakeLock: WakeLock | undefined = navigator.wakeLock;

export function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  const request = (): void => {
    // A browser may refuse, as on a low battery. The countdown stays right on a dark screen too.
    if (!document.hidden) lock = wakeLock?.request('screen').catch(() => undefined);
  };
  request();
  // The lock ends whenever the page is hidden.
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    lock?.then(held => held?.release());
  };
}
