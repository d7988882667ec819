import {useContext, type ReactElement} from 'react';
import {Failure} from '../../../components/base/Notice';
import {PageContext} from '../../../components/base/pageController';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {CompliancePanel} from '../../../components/check/CompliancePanel';
import {DeviationStatement} from '../../../components/check/DeviationStatement';
import {Field} from '../../../components/form/Field';
import {statementOf} from '../../../services/calculation/assessment';
import {Corrections} from './Corrections';
import type {DraftProps} from './useDraft';
import {useShareStatement} from '../useShareStatement';

export const CHECK_PART = 'check';

export function CheckPanel({
  draft,
  state: {assessment, proposal, problems, details},
  dispatch,
}: DraftProps): ReactElement {
  const page = useContext(PageContext);
  const {share, failure} = useShareStatement(draft);
  const statement = assessment && statementOf({...draft, details}, assessment);
  const remarks = (
    <Field
      multiline
      field="remarks"
      label="Your own sentences"
      hint="Optional. They end the statement."
      value={draft.remarks}
      problem={problems.get('remarks')}
      onChange={text => dispatch({type: 'set', values: {remarks: text}})}
    />
  );
  return (
    <Panel ref={view => page?.registerPart(CHECK_PART, view)} title="EN 15259 check">
      {assessment ? (
        <CompliancePanel
          section={assessment.section}
          grid={assessment.plan}
          verdict={assessment.verdict}
          onAnswer={endsAtOutlet => dispatch({type: 'answerOutlet', endsAtOutlet})}
          onTakeOffer={() => dispatch({type: 'followSuggestion'})}
          onTakeDenser={grid => dispatch({type: 'takeDenserGrid', grid})}
        >
          <Corrections {...{assessment, proposal, dispatch}} />
          {statement && (
            <DeviationStatement statement={statement} onShare={share}>
              {remarks}
              <Failure text={failure} />
            </DeviationStatement>
          )}
        </CompliancePanel>
      ) : (
        <Text tone="muted">The verdict appears once the entries are complete and valid.</Text>
      )}
      {/* Text that blocks Save stays within reach, also when there is no statement to add it to. */}
      {!statement && problems.has('remarks') && remarks}
    </Panel>
  );
}
