import type {ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import type {StackProps} from '../../navigation/routes';
import {APP_VERSION} from '../../services/calculation/version';
import {BrowserPanel} from './BrowserPanel';
import {BackupPanel} from './BackupPanel';
import {OperatorPanel} from './OperatorPanel';

export function SettingsScreen({navigation}: StackProps<'Settings'>): ReactElement {
  return (
    <Page>
      <Panel>
        <Button icon="question" label="Help" onPress={() => navigation.navigate('Help')} />
      </Panel>
      <OperatorPanel />
      <BackupPanel />
      <BrowserPanel />
      <Panel title="About">
        <Text>Isokinetic Sampling Calculator</Text>
        <Text selectable tone="muted">{`Version ${APP_VERSION}`}</Text>
      </Panel>
    </Page>
  );
}
