import type {ReactElement} from 'react';
import {Failure} from '../../../components/base/Notice';
import {Panel} from '../../../components/base/Panel';
import {ChangeList} from '../../../components/check/ChangeList';
import {CompliancePanel} from '../../../components/check/CompliancePanel';
import {DeviationStatement} from '../../../components/check/DeviationStatement';
import {statementOf} from '../../../services/calculation/assessment';
import type {Calculation} from '../../../services/calculation/calculation';
import {savedAssessment} from '../../../services/calculation/outcome';
import {useShareStatement} from '../useShareStatement';

export function SavedCheckPanel({calculation}: {calculation: Calculation}): ReactElement {
  const {share, failure} = useShareStatement(calculation);
  const assessment = savedAssessment(calculation);
  const {section, plan, before, corrections, verdict} = assessment;
  const statement = statementOf(calculation, assessment);
  return (
    <Panel title="EN 15259 check">
      <CompliancePanel foldsPassed section={section} grid={plan} verdict={verdict}>
        {corrections.length > 0 && (
          <ChangeList
            title="Corrections applied"
            after={plan}
            {...{section, before, corrections}}
          />
        )}
        {statement && (
          <DeviationStatement statement={statement} onShare={share}>
            <Failure text={failure} />
          </DeviationStatement>
        )}
      </CompliancePanel>
    </Panel>
  );
}
