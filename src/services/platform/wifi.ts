import {Platform} from 'react-native';
import {NetworkInfo} from 'react-native-network-info';
import WifiManager, {type WifiEntry} from 'react-native-wifi-reborn';
import {byteLength, messageOf} from '../text/words';
import {TimedOut, withDeadline} from '../timing/deadline';
import {LOCATION_DENIED, requireLocation} from './permissions';
import {holdRoute} from './route';
import type {Network, Wifi} from './types';

const INFO_MS = 2000;
const SCAN_MS = 15_000;
/** Includes the time that the user takes over the system's confirmation dialog. */
const JOIN_S = 60;

/** What the platforms give in place of a name or an address that they do not know. */
const PLACEHOLDERS = ['', '<unknown ssid>', 'error', '0.0.0.0'];

const WRONG_PASSWORD = 'The password was not accepted.';
const NOT_FOUND =
  'The network was not found, or its password is wrong. A WEP or WPA3 network has to be joined in Settings.';
const BAD_NAME = 'A network name has at most 32 bytes.';
const CAUSES: Partial<Record<string, string>> = {
  locationPermissionMissing: LOCATION_DENIED,
  locationPermissionDenied: LOCATION_DENIED,
  locationPermissionRestricted: LOCATION_DENIED,
  locationServicesOff:
    'Turn on Location in Settings: the phone needs it to look for Wi-Fi networks.',
  couldNotEnableWifi: 'Turn on Wi-Fi in Settings.',
  authenticationErrorOccurred: WRONG_PASSWORD,
  invalidPassphrase: WRONG_PASSWORD,
  didNotFindNetwork: NOT_FOUND,
  unableToConnect: NOT_FOUND,
  timeoutOccurred: NOT_FOUND,
  invalidSSID: BAD_NAME,
  android10ImmediatelyDroppedConnection:
    'The phone did not confirm the network. Try the instrument’s address, or join again.',
  userDenied: 'Joining was cancelled.',
};

function throwExplained(error: unknown): never {
  if (error instanceof TimedOut) throw new Error('The phone’s Wi-Fi did not answer in time.');
  throw new Error(
    CAUSES[String((error as {code?: unknown} | undefined)?.code)] ?? messageOf(error),
  );
}

async function readIfKnown(read: () => Promise<string | null>): Promise<string | undefined> {
  const answer = await withDeadline(INFO_MS, read).catch(() => null);
  return answer === null || PLACEHOLDERS.includes(answer) ? undefined : answer;
}

async function listNetworks(): Promise<Network[]> {
  if (!(await WifiManager.isEnabled())) throw new Error(CAUSES.couldNotEnableWifi);
  // A scan that Android throttles resolves with an error text instead of a list. The last scan's list is used then.
  const fresh: WifiEntry[] | string = await WifiManager.reScanAndLoadWifiList();
  const entries = Array.isArray(fresh) ? fresh : await WifiManager.loadWifiList();
  const networks = entries
    .filter(({SSID}) => SSID && SSID !== '(hidden SSID)')
    .sort((a, b) => b.level - a.level)
    .map(({SSID, capabilities}) => ({name: SSID, secured: /WPA|WEP|RSN/.test(capabilities)}));
  return [...new Map(networks.map(network => [network.name, network])).values()];
}

export const wifi: Wifi = {
  ability: Platform.OS === 'ios' ? 'join' : 'scan',
  holdRoute,
  async current() {
    const [name, gateway] = await Promise.all([
      readIfKnown(NetworkInfo.getSSID),
      readIfKnown(NetworkInfo.getGatewayIPAddress),
    ]);
    return {name, gateway};
  },
  async scan() {
    await requireLocation();
    return withDeadline(SCAN_MS, listNetworks).catch(throwExplained);
  },
  async join(ssid, password) {
    // Android throws on these in native code, where the library does not catch it.
    if (byteLength(ssid) > 32) throw new Error(BAD_NAME);
    if (!/^([ -~]{8,63})?$/.test(password))
      throw new Error('A Wi-Fi password has 8 to 63 characters, without accents.');
    await requireLocation();
    const join = (): Promise<void> =>
      WifiManager.connectToProtectedWifiSSID({ssid, password: password || null, timeout: JOIN_S});
    await withDeadline(JOIN_S * 1000, join).catch(throwExplained);
  },
};
