import {useContext, type ReactElement} from 'react';
import {Failure} from '../../../components/base/Notice';
import {PageContext} from '../../../components/base/pageController';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {CompliancePanel} from '../../../components/check/CompliancePanel';
import {DeviationStatement} from '../../../components/check/DeviationStatement';
import {Field} from '../../../components/form/Field';
import {statementOf} from '../../../services/calculation/assessment';
import type {Problem} from '../../../services/input/typedNumber';
import type {Grid} from '../../../services/sampling';
import {Corrections} from './Corrections';
import type {Dispatch, DraftProps} from './useDraft';
import {useShareStatement} from '../useShareStatement';

export const CHECK_PART = 'check';

type RemarksProps = {text: string; problem?: Problem; dispatch: Dispatch};

function Remarks({text, problem, dispatch}: RemarksProps): ReactElement {
  return (
    <Field
      multiline
      field="remarks"
      label="Your own sentences"
      hint="Optional. They end the statement."
      value={text}
      problem={problem}
      onChange={remarks => dispatch({type: 'set', values: {remarks}})}
    />
  );
}

export function CheckPanel({
  draft,
  state: {assessment, proposal, problems, details},
  dispatch,
}: DraftProps): ReactElement {
  const page = useContext(PageContext);
  const {share, failure} = useShareStatement({name: draft.name, createdAt: draft.createdAt});
  const statement = assessment && statementOf({...draft, details}, assessment);
  const remarks = (
    <Remarks text={draft.remarks} problem={problems.get('remarks')} dispatch={dispatch} />
  );
  const answer = (endsAtOutlet: boolean): void => dispatch({type: 'answerOutlet', endsAtOutlet});
  const takeOffer = (): void => dispatch({type: 'followSuggestion'});
  const takeDenser = (grid: Grid): void => dispatch({type: 'takeDenserGrid', grid});
  return (
    <Panel ref={view => page?.registerPart(CHECK_PART, view)} title="EN 15259 check">
      {assessment ? (
        <CompliancePanel
          section={assessment.section}
          grid={assessment.plan}
          verdict={assessment.verdict}
          onAnswer={answer}
          onTakeOffer={takeOffer}
          onTakeDenser={takeDenser}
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
