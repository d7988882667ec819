import {PermissionsAndroid, Platform} from 'react-native';
import {PERMISSIONS, requestMultiple, RESULTS} from 'react-native-permissions';

const ANDROID_17 = 37;

export const LOCATION_DENIED =
  'The phone shows Wi-Fi networks only to apps that have the precise location permission. The app never reads your position. Allow it in Settings, or join the instrument’s Wi-Fi there and type its address.';

/** Android ignores a request for the fine permission that comes without the coarse one. */
export async function requireLocation(): Promise<void> {
  const {ANDROID, IOS} = PERMISSIONS;
  const wanted =
    Platform.OS === 'ios'
      ? [IOS.LOCATION_WHEN_IN_USE]
      : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  const answers = await requestMultiple(wanted);
  if (wanted.some(permission => answers[permission] !== RESULTS.GRANTED))
    throw new Error(LOCATION_DENIED);
}

let asked: Promise<unknown> | undefined;

/**
 * Asks once per launch. The system's dialog sends the app to the background, and its return
 * reconnects, which would ask again without end.
 * iOS asks by itself at the first request.
 */
export async function requireLocalNetwork(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17) return;
  const permission = PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK;
  await (asked ??= PermissionsAndroid.request(permission));
  if (!(await PermissionsAndroid.check(permission)))
    throw new Error(
      'The app may not use the local network. Allow “Nearby devices” for it in Settings.',
    );
}
