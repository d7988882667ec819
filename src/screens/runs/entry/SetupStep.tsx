import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../../components/base/Button';
import {Notice} from '../../../components/base/Notice';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {reachNote} from '../../../services/calculation/positions';
import {gasAndPitotOf} from '../../../services/runs/copiedValues';
import {runsOf} from '../../../services/runs/summary';
import {describeGrid, describeSize} from '../../../services/sampling';
import {figure} from '../../../services/text/numbers';
import {useServices} from '../../shared/services';
import {BeforePanel} from './WholeRunPanels';
import type {RunForm} from './WithKeeper';

type Props = RunForm & {onOpenRun: (id: string) => void};

export function SetupStep({onOpenRun, ...form}: Props): ReactElement {
  const open = useStore(useServices().database.runs.state, state => state.pinned);
  const {id, calculationId, calculationName, section, plan} = form.run;
  const gas = gasAndPitotOf(form.run, form.reading.values.whole);
  const unfinished = runsOf(open, calculationId).find(each => !each.outcome && each.id !== id);
  const outOfReach = reachNote(section, plan);
  const copied = [
    describeSize(section),
    describeGrid(section.shape, plan),
    `Kp ${figure(gas.coefficientKp)}`,
    `${figure(gas.molarMass, 2)} g/mol${gas.molarMassFrom === 'air' ? ', air assumed' : ''}`,
    `moisture ${figure(gas.moisturePct)} %`,
  ];
  return (
    <>
      <Panel title={calculationName}>
        <Text face="small" tone="muted">
          {copied.join(' · ')}
        </Text>
        {unfinished && (
          <Notice tone="caution" text={`Run ${unfinished.number} is not finished.`}>
            <Button
              label={`Continue run ${unfinished.number}`}
              onPress={() => onOpenRun(unfinished.id)}
            />
          </Notice>
        )}
        {outOfReach && <Notice tone="caution" text={outOfReach} />}
      </Panel>
      <BeforePanel {...form} />
    </>
  );
}
