import {useMemo, useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../components/base/Button';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {ProbeDiagram} from '../../components/diagram/ProbeDiagram';
import type {StackProps} from '../../navigation/routes';
import {assess} from '../../services/records/assessment';
import {positionsKey} from '../../services/records/positions';
import {describeSize, probeMarkMm} from '../../services/sampling';
import {useServices} from '../shared/services';

export function PositionsScreen({route}: StackProps<'Positions'>): ReactElement | null {
  const calculation = useServices().database.calculations.find(route.params.id);
  const plan = useMemo(() => calculation && assess(calculation).plan, [calculation]);
  const [selected, select] = useState(0);
  const point = plan?.points[selected];
  if (!calculation || !plan || !point) return null;
  const {section} = calculation;
  const count = plan.points.length;
  const markMm = probeMarkMm(section, point);
  const footer = (
    <ButtonRow>
      <Button
        grow
        icon="previous"
        label="Previous"
        onPress={() => select((selected + count - 1) % count)}
      />
      <Button grow icon="next" label="Next" onPress={() => select((selected + 1) % count)} />
    </ButtonRow>
  );
  return (
    <Page footer={footer}>
      <Panel title={describeSize(section)}>
        <ProbeDiagram size={section} plan={plan} selected={selected} onSelect={select} />
        <Text face="strong">{`Point ${selected + 1} of ${count} · line ${point.line}${point.offsetMm === undefined ? '' : ` · offset ${point.offsetMm} mm`}`}</Text>
        <Text face="display" testID="depth" aria-live="polite">{`Depth ${point.depthMm} mm`}</Text>
        {markMm !== undefined && <Text face="figure">{`Probe mark ${markMm} mm`}</Text>}
        <Text face="small" tone="muted">
          {positionsKey(section)}
        </Text>
      </Panel>
    </Page>
  );
}
