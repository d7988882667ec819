import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Failure, Notice} from '../../components/base/Notice';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {Field} from '../../components/form/Field';
import type {StackProps} from '../../navigation/routes';
import {readAddress} from '../../services/instruments/address';
import {LinkError} from '../../services/instruments/errors';
import {describeRetry} from '../../services/instruments/retry';
import {messageOf} from '../../services/text/words';
import {useServices} from '../shared/services';
import {useLoaded} from '../shared/useLoaded';
import {WifiPanel} from './WifiPanel';

const NO_ANSWER_ADVICE =
  'Check the address, that the phone is on the instrument’s Wi-Fi, and that the app may use the local network.';
const HTTPS_ADVICE =
  'This page came over HTTPS, so the browser blocks the plain HTTP that instruments speak. Use the phone app, or open a saved calculation and type the readings under New run.';

export function AddInstrumentScreen({navigation}: StackProps<'AddInstrument'>): ReactElement {
  const {fleet, device} = useServices();
  const network = useLoaded(() => device.wifi.current());
  const [text, setText] = useState('');
  const [attempt, setAttempt] = useState<{retry?: number; failure?: string}>({});
  const adding = useRef<AbortController>(undefined);
  useEffect(() => () => adding.current?.abort(), []);
  const {host, problem} = readAddress(text);
  const {retry, failure} = attempt;
  const gateway = network.value?.gateway;
  const isOnHttps = device.browser?.isOnHttps;

  const cancel = (): void => {
    adding.current?.abort();
    setAttempt({});
  };
  const type = (typed: string): void => {
    cancel();
    setText(typed);
  };
  const add = (): void => {
    if (!host || retry !== undefined) return;
    const {signal} = (adding.current = new AbortController());
    setAttempt({retry: 0});
    fleet.add(host, {signal, onRetry: next => setAttempt({retry: next})}).then(
      ({id}) => signal.aborted || navigation.replace('Dashboard', {id}),
      error => {
        const cause =
          error instanceof LinkError
            ? `Nothing answers at ${host}. ${isOnHttps ? HTTPS_ADVICE : NO_ANSWER_ADVICE}`
            : messageOf(error);
        if (!signal.aborted) setAttempt({failure: `Not added. ${cause}`});
      },
    );
  };
  const footer =
    retry === undefined ? (
      <Button kind="primary" label="Connect and add" disabled={!host} onPress={add} />
    ) : (
      <>
        <Text aria-live="polite">
          {retry ? `No answer. ${describeRetry(retry)}` : 'Connecting…'}
        </Text>
        <Button label="Cancel" onPress={cancel} />
      </>
    );
  return (
    <Page footer={footer}>
      <Panel>
        <Failure text={failure} />
        {isOnHttps && !failure && (
          <Notice
            tone="caution"
            title="Instruments cannot be reached from here"
            text={HTTPS_ADVICE}
          />
        )}
        <Notice
          tone="caution"
          text="Real instruments will not connect until their maker’s protocol is added to the app. Until then it works only with the simulator."
        />
        <Field
          field="address"
          label="Address"
          hint="IP address, with a port if it has one"
          keyboardType="url"
          autoCapitalize="none"
          value={text}
          problem={problem}
          onChange={type}
          onDone={add}
        />
        {gateway !== undefined && gateway !== host && (
          <Button label={`Use this network’s gateway, ${gateway}`} onPress={() => type(gateway)} />
        )}
      </Panel>
      <WifiPanel current={network.value?.name} onChange={network.reload} />
    </Page>
  );
}
