import type {ReactElement} from 'react';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {APP_VERSION} from '../../services/calculation/version';
import {OperatorPanel} from './OperatorPanel';

export function SettingsScreen(): ReactElement {
  return (
    <Page>
      <OperatorPanel />
      <Panel title="About">
        <Text>Isokinetic Sampling Calculator</Text>
        <Text selectable tone="muted">{`Version ${APP_VERSION}`}</Text>
      </Panel>
    </Page>
  );
}
