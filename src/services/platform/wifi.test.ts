const never = () => new Promise(() => undefined);
const entry = (SSID, level, capabilities = '[ESS]') => ({SSID, level, capabilities});

function phone({
  OS = 'android',
  Version = 36,
  answer = 'granted',
  lan = true,
  info = {},
  ...overrides
} = {}) {
  jest.resetModules();
  const forced = [];
  const manager = {
    isEnabled: async () => true,
    connectionStatus: async () => true,
    reScanAndLoadWifiList: jest.fn(async () => []),
    connectToProtectedWifiSSID: jest.fn(async () => undefined),
    forceWifiUsageWithOptions: async on => void forced.push(on),
    ...overrides,
  };
  const android = {
    PERMISSIONS: {ACCESS_LOCAL_NETWORK: 'lan'},
    request: jest.fn(async () => undefined),
    check: async () => lan,
  };
  jest.doMock('react-native', () => ({Platform: {OS, Version}, PermissionsAndroid: android}));
  jest.doMock('react-native-wifi-reborn', () => manager);
  jest.doMock('react-native-network-info', () => ({NetworkInfo: info}));
  jest.doMock('react-native-permissions', () => ({
    PERMISSIONS: {
      ANDROID: {ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse'},
      IOS: {LOCATION_WHEN_IN_USE: 'inUse'},
    },
    RESULTS: {GRANTED: 'granted'},
    requestMultiple: async () => ({fine: answer, coarse: 'granted', inUse: answer}),
  }));
  return {wifi: require('./wifi').wifi, manager, forced, android};
}

beforeEach(() => jest.useFakeTimers());
const after = async (ms, promise) =>
  (await Promise.all([promise, jest.advanceTimersByTimeAsync(ms)]))[0];

test('a throttled scan gives the last results, named once each, the strongest first', async () => {
  const {wifi} = phone({
    reScanAndLoadWifiList: async () =>
      "Starting Android 9, it's only allowed to scan 4 times per 2 minuts",
    loadWifiList: async () => [
      entry('Far', -80),
      entry('Near', -40, '[WPA2-PSK-CCMP]'),
      entry('(hidden SSID)', -30),
      entry('Far', -70),
    ],
  });
  expect(await wifi.scan()).toEqual([
    {name: 'Near', secured: true},
    {name: 'Far', secured: false},
  ]);
});

test.each([
  [{answer: 'denied'}, 'precise location permission'],
  [{answer: 'blocked'}, 'type its address'],
  [{isEnabled: async () => false}, 'Turn on Wi-Fi'],
  [
    {reScanAndLoadWifiList: () => Promise.reject({code: 'locationServicesOff'})},
    'Turn on Location',
  ],
  [{reScanAndLoadWifiList: never}, 'did not answer in time'],
])('a scan that cannot be made says why (%#)', async (setup, message) => {
  await expect(after(15_000, phone(setup).wifi.scan())).rejects.toThrow(message);
});

test('iOS joins by name, and explains a wrong password', async () => {
  const {wifi, manager} = phone({OS: 'ios', Version: '26.0'});
  await wifi.join('Sampler', '');
  expect(wifi.ability).toBe('join');
  expect(manager.connectToProtectedWifiSSID.mock.calls).toMatchObject([
    [{ssid: 'Sampler', password: null}],
  ]);
  manager.connectToProtectedWifiSSID.mockRejectedValue({code: 'invalidPassphrase'});
  await expect(wifi.join('Sampler', 'wrong one')).rejects.toThrow('password was not accepted');
});

test.each([
  [async () => 'Sampler', async () => '127.0.0.1', {name: 'Sampler', gateway: '127.0.0.1'}],
  [async () => '<unknown ssid>', async () => '0.0.0.0', {}],
  [never, async () => null, {}],
])(
  'the current network is given only as far as it is known (%#)',
  async (getSSID, getGatewayIPAddress, expected) => {
    expect(await after(2000, phone({info: {getSSID, getGatewayIPAddress}}).wifi.current())).toEqual(
      expected,
    );
  },
);

test('the route is released when its last holder ends', async () => {
  const {wifi, forced} = phone();
  const holders = [new AbortController(), new AbortController()];
  for (const {signal} of holders) await wifi.holdRoute(signal);
  holders[0].abort();
  expect(forced).toEqual([true, true]);
  holders[1].abort();
  expect(forced).toEqual([true, true, false]);
});

test('a binding that hangs is not waited for, and is released if it lands late', async () => {
  let land;
  let bound = false;
  const forceWifiUsageWithOptions = async on => {
    if (on) await new Promise(resolve => (land = resolve));
    bound = on;
  };
  const holder = new AbortController();
  await after(2000, phone({forceWifiUsageWithOptions}).wifi.holdRoute(holder.signal));
  holder.abort();
  await after(0, land());
  expect(bound).toBe(false);
});

test.each([
  [36, 0],
  [37, 1],
])('Android API %i is asked for the local network %i times', async (Version, times) => {
  const {wifi, android} = phone({Version, lan: false});
  const hold = () =>
    wifi.holdRoute(new AbortController().signal).then(
      () => 'held',
      error => error.message,
    );
  expect([await hold(), await hold()]).toEqual(
    Array(2).fill(expect.stringMatching(times ? 'Nearby devices' : 'held')),
  );
  expect(android.request).toHaveBeenCalledTimes(times);
});

test.each([
  ['é'.repeat(17), '', 'at most 32 bytes'],
  ['Sampler', 'pässwörter', 'without accents'],
  ['Sampler', 'short', '8 to 63'],
])(
  'joining %s with “%s” is refused before it reaches native code',
  async (name, password, message) => {
    const {wifi, manager} = phone();
    await expect(wifi.join(name, password)).rejects.toThrow(message);
    expect(manager.connectToProtectedWifiSSID).not.toHaveBeenCalled();
  },
);
