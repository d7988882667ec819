import type {ReactElement, ReactNode} from 'react';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {Cautions, Figures} from '../../../components/check/ResultFigures';
import {StatusBadge} from '../../../components/check/StatusBadge';
import {Working} from '../../../components/record/Working';
import type {Calculation} from '../../../services/calculation/calculation';
import {figuresOf, isAboutNozzle} from '../../../services/calculation/figures';
import {assumptionsOf, workingOf} from '../../../services/calculation/working';
import {describeDuct} from '../../../services/library/duct';
import {describeGrid} from '../../../services/sampling';

type Props = {calculation: Calculation; children?: ReactNode};

/** What a technician looks for first: the status, the flow to set and the nozzle. */
export function LeadPanel({calculation, children}: Props): ReactElement {
  const {name, section, duct, outcome} = calculation;
  const {plan, verdict, results} = outcome;
  return (
    <Panel title={name}>
      <Text>{`${describeDuct(section, duct)} · ${describeGrid(section.shape, plan)}`}</Text>
      <StatusBadge verdict={verdict} />
      <Figures figures={figuresOf(results).filter(isAboutNozzle).reverse()} />
      <Cautions results={results} />
      {children}
    </Panel>
  );
}

export function FlowPanel({calculation}: Props): ReactElement {
  const figures = figuresOf(calculation.outcome.results).filter(each => !isAboutNozzle(each));
  return (
    <Panel title="Results">
      <Figures figures={figures} />
      <Working steps={workingOf(calculation)} assumptions={assumptionsOf(calculation)} />
    </Panel>
  );
}
