import type {ReactElement, ReactNode} from 'react';
import {Disclosure} from '../../../components/base/Disclosure';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {NozzleComparison} from '../../../components/check/NozzleComparison';
import {ReachNotice} from '../../../components/check/ReachNotice';
import {Cautions, Figures} from '../../../components/check/ResultFigures';
import {StatusBadge} from '../../../components/check/StatusBadge';
import {Working} from '../../../components/record/Working';
import type {Calculation} from '../../../services/calculation/calculation';
import {figuresOf, isAboutNozzle} from '../../../services/calculation/figures';
import {savedAssessment} from '../../../services/calculation/outcome';
import {assumptionsOf, workingOf} from '../../../services/calculation/working';
import {describeDuct} from '../../../services/library/duct';
import {describeGrid} from '../../../services/sampling';
import {useServices} from '../../shared/services';
import {useRecords} from '../../shared/useRecord';

type Props = {calculation: Calculation; children?: ReactNode};

/** What a technician looks for first: the status, the flow to set and the nozzle. */
export function LeadPanel({calculation, children}: Props): ReactElement {
  const {name, section, duct, outcome} = calculation;
  const {plan, verdict, results} = outcome;
  return (
    <Panel title={name}>
      <Text>{`${describeDuct(section, duct)} · ${describeGrid(section.shape, plan)}`}</Text>
      <StatusBadge verdict={verdict} />
      <ReachNotice section={section} plan={savedAssessment(calculation).plan} />
      <Figures figures={figuresOf(results).filter(isAboutNozzle).reverse()} />
      <Cautions results={results} />
      {children}
    </Panel>
  );
}

export function FlowPanel({calculation}: Props): ReactElement {
  const library = useRecords(useServices().database.nozzles);
  const {sizing} = calculation.outcome.results;
  const figures = figuresOf(calculation.outcome.results).filter(each => !isAboutNozzle(each));
  return (
    <Panel title="Results">
      <Figures figures={figures} />
      {sizing?.kind === 'sized' && library.length > 0 && (
        <Disclosure label="Compare the library’s nozzles">
          <NozzleComparison library={library} sized={sizing} />
        </Disclosure>
      )}
      <Working steps={workingOf(calculation)} assumptions={assumptionsOf(calculation)} />
    </Panel>
  );
}
