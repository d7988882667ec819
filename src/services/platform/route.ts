import {Platform} from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import {onAbort, withDeadline} from '../timing/deadline';
import {requireLocalNetwork} from './permissions';

const BIND_MS = 2000;

let holders = 0;

function releaseIfUnheld(): void {
  if (holders === 0)
    WifiManager.forceWifiUsageWithOptions(false, {noInternet: true}).catch(() => undefined);
}

async function bind(): Promise<void> {
  if (!(await WifiManager.connectionStatus())) return;
  await WifiManager.forceWifiUsageWithOptions(true, {noInternet: true});
  // Binding can finish after every request that wanted it has ended.
  releaseIfUnheld();
}

/** Android sends requests by mobile data when the Wi-Fi has no internet, unless the process is bound to it. */
export async function holdRoute(signal: AbortSignal): Promise<void> {
  await requireLocalNetwork();
  if (Platform.OS !== 'android') return;
  holders += 1;
  onAbort(signal, () => {
    holders -= 1;
    releaseIfUnheld();
  });
  // Binding never settles without Wi-Fi. The instrument may still be in reach, on the phone's hotspot.
  await withDeadline(BIND_MS, bind).catch(() => undefined);
}
