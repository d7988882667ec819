// Fakes of the native side, each with the habits of the real one that the app has to allow for.
import NodeSocket from 'ws';

const ANDROID_17 = 37;

/** Android reads the app's assets with a call of its own, and iOS as files in the app's bundle. */
function bundledFiles(fs) {
  const readAsset = async (platform, path, encoding) => {
    if (require('react-native').Platform.OS !== platform) throw new Error(`Only on ${platform}.`);
    return require('node:fs').readFileSync(`assets/${path}`, encoding);
  };
  return {
    MainBundlePath: '/bundle',
    readFileAssets: (path, encoding) => readAsset('android', path, encoding),
    readFile: (path, encoding) =>
      path.startsWith('/bundle/')
        ? readAsset('ios', path.slice('/bundle/'.length), encoding)
        : fs.readFile(path, encoding),
  };
}

/** Reaches the simulator on loopback, as react-native-fs would reach an instrument. */
function downloadingFs() {
  const fs = require('../src/services/platform/testing/fakeFs').fakeFs();
  const stops = new Map();
  return {
    ...fs,
    ...bundledFiles(fs),
    stopDownload: jobId => stops.get(jobId).abort(),
    downloadFile({fromUrl, toFile, begin, progress}) {
      const jobId = stops.size + 1;
      stops.set(jobId, new AbortController());
      const transfer = async () => {
        const {status, body} = await fetch(fromUrl, {signal: stops.get(jobId).signal});
        begin({statusCode: status});
        let received = Buffer.alloc(0);
        for await (const chunk of body) {
          received = Buffer.concat([received, chunk]);
          fs.disk.set(toFile, received);
          progress({bytesWritten: received.length});
        }
        return {statusCode: status, bytesWritten: received.length};
      };
      return {jobId, promise: transfer()};
    },
  };
}

/** What React Native's own XMLHttpRequest sends through. */
function networkingModule(native) {
  const events = new (require('node:events').EventEmitter)().setMaxListeners(0);
  const stops = [];
  native.onKill.push(() => events.removeAllListeners());
  const networking = {
    addListener(type, listener) {
      events.on(type, listener);
      return {remove: () => events.off(type, listener)};
    },
    abortRequest: id => stops[id - 1].abort(),
    async sendRequest(method, _name, url, headers, body, _type, _incremental, _timeout, onCreated) {
      const id = stops.push(new AbortController());
      onCreated(id);
      try {
        const response = await fetch(url, {method, headers, body, signal: stops[id - 1].signal});
        events.emit('didReceiveNetworkResponse', [id, response.status, {}, url]);
        events.emit('didReceiveNetworkIncrementalData', [id, await response.text(), -1, -1]);
        events.emit('didCompleteNetworkResponse', [id, null, false]);
      } catch (error) {
        events.emit('didCompleteNetworkResponse', [id, error.message, false]);
      }
    },
  };
  return {__esModule: true, default: networking};
}

/** Android's picker shows what the user chose until its `selectedValue` changes. */
function pickerModule() {
  const {Children, createElement, useState} = require('react');
  function Picker({selectedValue, onValueChange, accessibilityLabel, children}) {
    const [{given, shown}, set] = useState({given: selectedValue, shown: selectedValue});
    if (given !== selectedValue) set({given: selectedValue, shown: selectedValue});
    const items = Children.map(children, item => item.props);
    return createElement('Picker', {
      accessible: true,
      role: 'combobox',
      accessibilityLabel,
      shown: items.find(item => item.value === shown)?.label,
      onChoose: label => {
        const {value} = items.find(item => item.label === label);
        set({given, shown: value});
        onValueChange(value);
      },
    });
  }
  return {Picker: Object.assign(Picker, {Item: () => null})};
}

/** The user picks `native.offered`, or cancels if there is none. Only a copy can be read at a position. */
function documentPickerModule(native) {
  const codes = jest.requireActual('../node_modules/@react-native-documents/picker/src/errors');
  return {
    ...codes,
    async pick() {
      if (!native.offered)
        throw Object.assign(new Error('cancelled'), {code: codes.errorCodes.OPERATION_CANCELED});
      const {bytes, size = bytes.length} = native.offered;
      return [{uri: 'content://mail/attachment/7', name: '../Anhang 1.bin', size}];
    },
    async keepLocalCopy({files: [{uri, fileName}]}) {
      const {bytes, copyError} = native.offered;
      if (copyError) return [{status: 'error', sourceUri: uri, copyError}];
      const path = `${native.fs.CachesDirectoryPath}/new folder/${fileName}`;
      native.fs.disk.set(path, bytes);
      return [{status: 'success', sourceUri: uri, localUri: `file://${encodeURI(path)}`}];
    },
  };
}

const DISMISSAL_MS = 50;

/** iOS freezes when a Modal is shown while another is there, or is still being dismissed. */
function modalModule(native) {
  const {createElement, useLayoutEffect} = require('react');
  let busyUntil = 0;
  function Modal(props) {
    useLayoutEffect(() => {
      if (require('react-native').Platform.OS === 'ios' && Date.now() < busyUntil)
        native.faults.push(`iOS froze on “${props['aria-label']}”.`);
      busyUntil = Infinity;
      return () => void (busyUntil = Date.now() + DISMISSAL_MS);
    }, []);
    return createElement('Modal', {...props, testID: 'modal'});
  }
  return {__esModule: true, default: Modal};
}

/** What a phone keeps when the app's process ends. */
export function newPhoneState() {
  return {
    values: new Map(),
    fs: downloadingFs(),
    insets: {top: 24, bottom: 16, left: 0, right: 0},
    shared: [],
    isKeptAwake: false,
    faults: [],
    /** Jobs that cut a process off from the network, so that it does nothing more. */
    onKill: [],
  };
}

export function fakeNativeModules(native) {
  const {values} = native;
  const modules = {
    '@react-native-async-storage/async-storage': () => ({
      createAsyncStorage: () => ({
        getItem: async key => values.get(key) ?? null,
        setItem: async (key, text) => void values.set(key, text),
        getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
        setMany: async entries =>
          Object.entries(entries).forEach(([key, text]) => values.set(key, text)),
        removeMany: async keys => keys.forEach(key => values.delete(key)),
        getAllKeys: async () => [...values.keys()],
      }),
    }),
    '@react-native-documents/picker': () => documentPickerModule(native),
    '@react-native-picker/picker': pickerModule,
    '@sayem314/react-native-keep-awake': () => ({
      activateKeepAwake: () => void (native.isKeptAwake = true),
      deactivateKeepAwake: () => void (native.isKeptAwake = false),
    }),
    'react-native/Libraries/Modal/Modal': () => modalModule(native),
    'react-native/Libraries/Network/RCTNetworking': () => networkingModule(native),
    'react-native-fs': () => native.fs,
    'react-native-get-random-values': () => ({}),
    'react-native-network-info': () => ({
      NetworkInfo: {getSSID: async () => null, getGatewayIPAddress: async () => null},
    }),
    'react-native-permissions': () => jest.requireActual('react-native-permissions/mock'),
    'react-native-safe-area-context': () => {
      const mock = jest.requireActual('react-native-safe-area-context/jest/mock').default;
      return {...mock, useSafeAreaInsets: () => native.insets};
    },
    'react-native-share': () => ({
      async open(content) {
        native.shared.push(content);
        return {success: !native.cancelsShare};
      },
    }),
    'react-native-wifi-reborn': () => ({
      connectionStatus: async () => true,
      forceWifiUsageWithOptions: async () => undefined,
    }),
  };
  for (const [name, factory] of Object.entries(modules)) jest.doMock(name, factory);
  require('react-native-gesture-handler/jestSetup');
  const {PermissionsAndroid, Platform} = require('react-native');
  if (Platform.OS === 'android') {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_17);
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async () => request.mock.calls.length > 0);
  }
  // As React Native sets it at start-up. It has no `userAgent`.
  globalThis.navigator = {product: 'ReactNative'};
  globalThis.WebSocket = class extends NodeSocket {
    constructor(url) {
      super(url);
      native.onKill.push(() =>
        this.removeAllListeners()
          .on('error', () => undefined)
          .terminate(),
      );
    }
  };
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
}
