import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppState, Vibration} from 'react-native';
import {browser} from './browser';
import {download} from './download';
import {files} from './files';
import {readFonts} from './fonts';
import {keepAwake} from './keepAwake';
import {request} from './request';
import {sharing} from './sharing';
import {tabs} from './tabs';
import {transfer} from './transfer';
import type {Device} from './types';
import {wifi} from './wifi';

/** Long enough to feel through a jacket. iOS has one length only. */
const VIBRATION_MS = 1000;

export const device: Device = {
  store: createAsyncStorage('isokinetic'),
  tabs,
  sharing,
  readFonts,
  files,
  download,
  request,
  transfer,
  wifi,
  browser,
  keepAwake,
  vibrate: () => Vibration.vibrate(VIBRATION_MS),
  onForeground(then) {
    AppState.addEventListener('change', state => state === 'active' && then());
  },
};
