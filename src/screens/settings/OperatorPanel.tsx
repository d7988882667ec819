import type {ReactElement} from 'react';
import {Panel} from '../../components/base/Panel';
import {DETAIL_LABELS} from '../../services/calculation/details';
import {NameSetting} from './NameSetting';

export function OperatorPanel(): ReactElement {
  return (
    <Panel title="Who uses this phone">
      <NameSetting
        field="operator"
        label={DETAIL_LABELS.operator}
        hint="New calculations start with this name, and the history records it at each Save."
      />
      <NameSetting field="laboratory" label="Laboratory" hint="Heads every page of a PDF." />
    </Panel>
  );
}
