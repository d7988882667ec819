import type {ReactElement} from 'react';
import {Button, ButtonRow} from '../../../components/base/Button';
import {Notice} from '../../../components/base/Notice';
import {Text} from '../../../components/base/Text';
import {ChangeList} from '../../../components/check/ChangeList';
import {correct, isCorrectable, portsNeededNote, type Proposal} from '../../../services/en15259';
import type {Assessment} from '../../../services/calculation/assessment';
import {readingsAfter} from '../../../services/editor/readingNotices';
import type {Dispatch} from './useDraft';

type Props = {assessment: Assessment; proposal?: Proposal; dispatch: Dispatch};

const STAYS_NONCOMPLIANT = 'The section stays noncompliant whatever is done to the points.';

function Offer({assessment: {section, plan, verdict}, dispatch}: Props): ReactElement {
  const propose = (): void => dispatch({type: 'propose'});
  if (verdict.status !== 'noncompliant')
    return (
      <Button kind="primary" icon="corrected" label="Correct automatically" onPress={propose} />
    );
  const portsNote = portsNeededNote(section, correct(section, plan).plan);
  return (
    <>
      <Text face="small">{[portsNote, STAYS_NONCOMPLIANT].filter(Boolean).join(' ')}</Text>
      <Button label="Correct the points only" onPress={propose} />
    </>
  );
}

/** The offer to correct, the proposal, or the accepted changes. */
export function Corrections({assessment, proposal, dispatch}: Props): ReactElement | null {
  const {section, plan, before, corrections, verdict} = assessment;
  if (proposal) {
    const readings = readingsAfter(assessment, proposal);
    return (
      <ChangeList
        title="Proposed changes"
        section={section}
        before={plan}
        after={proposal.plan}
        corrections={proposal.corrections}
      >
        {readings && <Notice text={readings} />}
        {verdict.status === 'noncompliant' && <Text face="small">{STAYS_NONCOMPLIANT}</Text>}
        <ButtonRow>
          <Button
            grow
            kind="primary"
            label="Accept"
            onPress={() => dispatch({type: 'acceptProposal'})}
          />
          <Button grow label="Discard" onPress={() => dispatch({type: 'discardProposal'})} />
        </ButtonRow>
      </ChangeList>
    );
  }
  if (verdict.findings.some(isCorrectable)) return <Offer {...{assessment, dispatch}} />;
  if (corrections.length === 0) return null;
  return (
    <ChangeList title="Corrections applied" after={plan} {...{section, before, corrections}}>
      <Button icon="undo" label="Undo" onPress={() => dispatch({type: 'undoCorrection'})} />
    </ChangeList>
  );
}
