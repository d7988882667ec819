import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {sharing} from './sharing';
import type {Device} from './types';

export const device: Device = {store: createAsyncStorage('isokinetic'), sharing};
