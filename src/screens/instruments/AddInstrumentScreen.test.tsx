import {fireEvent, render, screen} from '@testing-library/react-native';
import {ServicesContext} from '../shared/services';
import {AddInstrumentScreen} from './AddInstrumentScreen';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

async function open(ability, scan?) {
  let current = {};
  const wifi = {
    ability,
    scan,
    current: async () => current,
    join: jest.fn(async name => void (current = {name, gateway: '127.0.0.1'})),
  };
  const fleet = {add: jest.fn(async () => ({id: 'new'}))};
  const navigation = {replace: jest.fn()};
  await render(
    <ServicesContext value={{fleet, device: {wifi}}}>
      <AddInstrumentScreen navigation={navigation} />
    </ServicesContext>,
  );
  return {wifi, fleet, navigation};
}
// Not `fireEvent.press`, whose touches all land on one spot and so are double taps.
const press = async name =>
  fireEvent(await screen.findByRole('button', {name}), 'accessibilityTap');
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a scanned network is joined, and its gateway offered as the address', async () => {
  const {wifi, fleet, navigation} = await open('scan', async () => [
    {name: 'Sampler 7', secured: true},
  ]);
  await press('Scan');
  await press('Sampler 7');
  await type('Password', ' secret');
  await press('Join');
  await screen.findByText('This phone is on “Sampler 7”.');
  await press(/gateway, 127.0.0.1/);
  await press('Connect and add');
  expect(wifi.join).toHaveBeenCalledWith('Sampler 7', ' secret');
  expect(fleet.add).toHaveBeenCalledWith('127.0.0.1', expect.anything());
  expect(navigation.replace).toHaveBeenCalledWith('Dashboard', {id: 'new'});
});

test('a denied permission is explained, and typing still works', async () => {
  const {fleet} = await open('scan', () => Promise.reject(new Error('Allow it in Settings.')));
  await press('Scan');
  await screen.findByText(/Allow it in Settings/);
  await type('Address', '127.0.0.1:81');
  await press('Connect and add');
  expect(fleet.add).toHaveBeenCalledWith('127.0.0.1:81', expect.anything());
});

test('where there is no scan, a network is joined by name', async () => {
  const {wifi} = await open('join');
  expect(screen.queryByRole('button', {name: 'Scan'})).toBeNull();
  await press('Join by name');
  await type('Network name', 'Sampler 7 ');
  await press('Join');
  expect(wifi.join).toHaveBeenCalledWith('Sampler 7', '');
});
