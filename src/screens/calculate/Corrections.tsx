import type {ReactElement} from 'react';
import {Button, ButtonRow} from '../../components/base/Button';
import {Notice} from '../../components/base/Notice';
import {Text} from '../../components/base/Text';
import {ChangeList} from '../../components/check/ChangeList';
import {withCorrectionUndone, withProposalAccepted} from '../../services/records/edits';
import {sameGrid} from '../../services/sampling';
import type {DraftProps} from './useDraft';

/** The offer to correct, the proposal, or the accepted changes. */
export function Corrections({
  state: {assessment, proposal},
  edit,
}: Omit<DraftProps, 'draft'>): ReactElement | null {
  if (!assessment) return null;
  const {section, plan, before, corrections, readings, verdict} = assessment;
  const propose = (proposing: boolean) => () => edit(old => ({...old, proposing}));
  const caveat = verdict.mendable === 'some' && (
    <Text face="small">The section stays noncompliant when the points are corrected.</Text>
  );
  if (proposal) {
    return (
      <ChangeList
        title="Proposed changes"
        section={section}
        before={plan}
        after={proposal.plan}
        corrections={proposal.corrections}
      >
        {readings.length > 0 && (
          <Notice
            text={
              sameGrid(plan, proposal.plan)
                ? 'Moved points keep their readings.'
                : 'The new points start blank. Your readings are kept as an earlier traverse.'
            }
          />
        )}
        {caveat}
        <ButtonRow>
          <Button grow kind="primary" label="Accept" onPress={() => edit(withProposalAccepted)} />
          <Button grow label="Discard" onPress={propose(false)} />
        </ButtonRow>
      </ChangeList>
    );
  }
  if (verdict.mendable === 'all')
    return (
      <Button
        kind="primary"
        icon="corrected"
        label="Correct automatically"
        onPress={propose(true)}
      />
    );
  if (caveat)
    return (
      <>
        {caveat}
        <Button label="Correct the points only" onPress={propose(true)} />
      </>
    );
  if (corrections.length === 0) return null;
  return (
    <ChangeList
      title="Corrections applied"
      section={section}
      before={before}
      after={plan}
      corrections={corrections}
    >
      <Button icon="undo" label="Undo" onPress={() => edit(withCorrectionUndone)} />
    </ChangeList>
  );
}
