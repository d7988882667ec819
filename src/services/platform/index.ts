import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppState} from 'react-native';
import {download} from './download';
import {files} from './files';
import {request} from './request';
import {sharing} from './sharing';
import {tabs} from './tabs';
import type {Device} from './types';
import {wifi} from './wifi';

export const device: Device = {
  store: createAsyncStorage('isokinetic'),
  tabs,
  sharing,
  files,
  download,
  request,
  wifi,
  onForeground(then) {
    AppState.addEventListener('change', state => state === 'active' && then());
  },
};
