import {setTimeout as sleep} from 'node:timers/promises';
import {Simulator} from '../simulator/server';
import {fakeNativeModules, newPhoneState} from './nativeModules';

export const isAndroid = require('react-native').Platform.OS === 'android';
const PATIENCE_TRIES = 400;
const TRY_MS = 20;

// With a cold cache, the first launch compiles the whole app.
jest.setTimeout(300_000);

const undo = [];
afterEach(async () => {
  for (const job of undo.splice(0)) await job();
});

const startingWith = text => new RegExp(`^${text}`);

/** The whole app, from index.js, driven by accessible names. */
class Phone {
  native = newPhoneState();

  /** Starts a new process. Only what is stored outlives the one before. */
  async launch() {
    await this.kill();
    jest.resetModules();
    fakeNativeModules(this.native);
    this.rn = require('react-native');
    this.library = require('@testing-library/react-native/pure');
    this.setTextScale(1);
    const register = jest.spyOn(this.rn.AppRegistry, 'registerComponent').mockImplementation();
    require('../index');
    [[, this.provideApp]] = register.mock.calls;
    await this.mount();
  }

  async kill() {
    await this.library?.cleanup();
    this.native.onKill.splice(0).forEach(job => job());
    jest.clearAllTimers();
  }

  async mount() {
    await this.library.render(require('react').createElement(this.provideApp()));
  }

  /** As Android does for a new text size or language: React starts again, and JavaScript lives on. */
  async recreateActivity() {
    await this.library.cleanup();
    await this.pass(100);
    await this.mount();
  }

  get screen() {
    return this.library.screen;
  }

  setTextScale(fontScale) {
    const window = {width: 360, height: 740, scale: 2, fontScale};
    this.rn.Dimensions.set({window, screen: window});
  }

  /** Lets the app's clock run on by `ms`, in a moment. */
  pass(ms) {
    return this.library.act(() => jest.advanceTimersByTimeAsync(ms));
  }

  /** Tries `check` until it stops throwing. The app's clock runs only here, so a slow machine cannot time it out. */
  async until(check) {
    for (let tries = 1; ; tries += 1) {
      try {
        return check();
      } catch (error) {
        if (tries === PATIENCE_TRIES) throw error;
      }
      await this.library.act(() => sleep(TRY_MS));
      await this.pass(TRY_MS);
    }
  }

  /** A dialog covers the rest. */
  get inReach() {
    const modal = this.screen.queryByTestId('modal');
    return modal ? this.library.within(modal) : this.screen;
  }

  sees(text) {
    return this.until(() => this.inReach.getAllByText(text)[0]);
  }

  control(name) {
    return this.until(() =>
      this.inReach.getByRole(/^(button|tab|radio)$/, {name, disabled: false}),
    );
  }

  /** Presses each control in turn, as a screen reader does. */
  async press(...names) {
    for (const name of names) {
      const control = await this.control(name);
      const activate = isAndroid ? control.props.onClick : control.props.onAccessibilityTap;
      await this.library.act(async () => void activate({nativeEvent: {}}));
    }
  }

  /** Touches a control with a finger, always on the same spot of the glass. */
  async touch(name, timestamp) {
    const {props} = await this.control(name);
    const nativeEvent = {pageX: 300, pageY: 700, timestamp};
    const event = {nativeEvent, persist() {}, currentTarget: {measure() {}}};
    await this.library.act(async () => {
      props.onResponderGrant(event);
      props.onResponderRelease(event);
    });
  }

  field(label) {
    return this.until(() => {
      const labelled = this.inReach.getAllByLabelText(startingWith(label));
      const input = labelled.find(node => node.type === 'TextInput');
      if (!input) throw new Error(`There is no field “${label}”.`);
      return input;
    });
  }

  async fill(values) {
    for (const [label, text] of Object.entries(values))
      await this.library.fireEvent.changeText(await this.field(label), text);
  }

  async textIn(label) {
    const {value, defaultValue} = (await this.field(label)).props;
    return value ?? defaultValue;
  }

  picker(name) {
    return this.until(() => this.inReach.getByRole('combobox', {name}));
  }

  async pick(name, option) {
    if (!isAndroid) await this.press(startingWith(`${name}: `));
    await this.library.fireEvent(await this.picker(name), 'choose', option);
    if (!isAndroid) await this.press('Choose');
  }

  async picked(name) {
    if (isAndroid) return (await this.picker(name)).props.shown;
    const button = await this.control(startingWith(`${name}: `));
    return button.props.accessibilityLabel.slice(`${name}: `.length);
  }

  /** Android's hardware Back, which goes to a dialog if there is one. On iOS, the header's Back. */
  async back() {
    if (!isAndroid) return this.press('Back');
    const modal = this.screen.queryByTestId('modal');
    await this.library.act(async () => {
      if (modal) modal.props.onRequestClose();
      else this.rn.DeviceEventEmitter.emit('hardwareBackPress');
    });
  }

  async setAppState(state) {
    const {calls} = this.rn.AppState.addEventListener.mock;
    await this.library.act(async () => {
      for (const [type, listener] of calls) if (type === 'change') listener(state);
    });
  }
}

export async function launch(native = {}) {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
  const phone = new Phone();
  Object.assign(phone.native, native);
  undo.push(async () => {
    await phone.kill();
    jest.restoreAllMocks();
    expect(phone.native.faults).toEqual([]);
  });
  await phone.launch();
  return phone;
}

/** The app on the dashboard of a simulator on loopback. */
export async function launchConnected() {
  const phone = await launch();
  const simulator = await new Simulator().listen(0);
  undo.push(() => simulator.close());
  await phone.press(/^Instruments/, 'Add instrument');
  await phone.fill({Address: simulator.host});
  await phone.press('Connect and add');
  await phone.sees('Connected');
  return {phone, simulator};
}

export const DUCT = {Diameter: '800', Upstream: '8000', Downstream: '8000'};

export async function launchEditing(values = DUCT) {
  const phone = await launch();
  await phone.press('New calculation');
  await phone.fill(values);
  return phone;
}
