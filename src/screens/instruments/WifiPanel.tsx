import {useState, type ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Dialog} from '../../components/base/Dialog';
import {Failure} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {Field} from '../../components/form/Field';
import type {Network} from '../../services/platform/types';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';

const ADVICE = {
  scan: 'Scan for the instrument’s own Wi-Fi network and join it.',
  join: 'iOS does not let apps list networks. Join the instrument’s by its name.',
  none: 'A browser cannot scan for Wi-Fi. Join the instrument’s network in the system’s settings.',
};

type JoinProps = {network?: Network; onJoined: () => void; onClose: () => void};

/** Asks for the password, and for the network's name unless `network` is given. */
function JoinDialog({network, onJoined, onClose}: JoinProps): ReactElement {
  const {wifi} = useServices().device;
  const [name, setName] = useState('');
  const [password, setPassword] = useState('');
  const {busy, failure, run} = useAction();
  const ssid = network?.name ?? name.trim();
  const join = (): void =>
    run('Not joined.', () => wifi.join(ssid, password).then(onJoined).then(onClose));
  return (
    <Dialog
      title={network ? `Join “${network.name}”` : 'Join a network'}
      failure={failure}
      onClose={onClose}
      actions={[
        {
          kind: 'primary',
          label: busy ? 'Joining…' : 'Join',
          disabled: busy || !ssid,
          onPress: join,
        },
      ]}
    >
      {!network && (
        <Field
          field="ssid"
          label="Network name"
          autoCapitalize="none"
          value={name}
          onChange={setName}
        />
      )}
      {network?.secured !== false && (
        <Field
          field="password"
          label="Password"
          hint={network ? undefined : 'Blank for an open network'}
          autoCapitalize="none"
          secureTextEntry
          value={password}
          onChange={setPassword}
        />
      )}
    </Dialog>
  );
}

/** `onChange` is called when the current network, or the permission to see it, may have changed. */
export function WifiPanel({
  current,
  onChange,
}: {
  current?: string;
  onChange: () => void;
}): ReactElement {
  const {wifi} = useServices().device;
  const [networks, setNetworks] = useState<Network[]>();
  const [joining, setJoining] = useState<{network?: Network}>();
  const {busy, failure, run} = useAction();
  const scan = (): void => run('No scan.', () => wifi.scan().then(setNetworks).then(onChange));
  return (
    <Panel title="Wi-Fi">
      {current !== undefined && <Text>{`This phone is on “${current}”.`}</Text>}
      <Text tone="muted">{ADVICE[wifi.ability]}</Text>
      {wifi.ability === 'scan' && (
        <Button icon="search" label={busy ? 'Scanning…' : 'Scan'} disabled={busy} onPress={scan} />
      )}
      {wifi.ability === 'join' && (
        <Button icon="connected" label="Join by name" onPress={() => setJoining({})} />
      )}
      <Failure text={failure} />
      {networks?.length === 0 && (
        <Text>No networks found. Switch the instrument on, move nearer and scan again.</Text>
      )}
      {networks?.map(network => (
        <Button
          key={network.name}
          icon="connected"
          label={network.name}
          onPress={() => setJoining({network})}
        />
      ))}
      {joining && (
        <JoinDialog {...joining} onJoined={onChange} onClose={() => setJoining(undefined)} />
      )}
    </Panel>
  );
}
