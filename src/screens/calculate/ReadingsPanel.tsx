import {useState, type ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {FoldingPanel} from '../../components/base/Panel';
import {EarlierTraverse} from '../../components/check/PlanNotices';
import {NumberField} from '../../components/form/NumberField';
import {Segments} from '../../components/form/Segments';
import {sameTraverseGrid} from '../../services/records/assessment';
import {settled, withGrid} from '../../services/records/edits';
import {readingPosition} from '../../services/records/readDraft';
import {Readings} from './Readings';
import type {DraftProps} from './useDraft';

const REVERSE = [
  {value: 'undefined', label: 'Not checked'},
  {value: 'false', label: 'None'},
  {value: 'true', label: 'Seen'},
];

/** Above the check, so that the verdict growing and shrinking never moves the field being typed in. */
export function ReadingsPanel({
  draft,
  state,
  edit,
  startsOpen,
}: DraftProps & {startsOpen: boolean}): ReactElement {
  const {grid, problems} = state;
  const [open, setOpen] = useState(startsOpen);
  const hasProblem = [...problems.keys()].some(
    field => readingPosition(field) !== undefined || field === 'earlier' || field === 'swirlDeg',
  );
  return (
    <FoldingPanel
      title="Flow readings"
      hint="Optional: Δp, flow angle, reverse flow"
      open={open || hasProblem}
      onToggle={() => setOpen(!open)}
    >
      {grid && <Readings {...{draft, state, edit, grid}} />}
      {draft.traverses
        .filter(traverse => !grid || !sameTraverseGrid(traverse, grid))
        .map(({texts: earlier, ...other}) => (
          <EarlierTraverse key={JSON.stringify(other)} grid={other} readings={earlier}>
            <Button
              label="Go back to this grid"
              onPress={() => edit(old => settled(withGrid(old, other)))}
            />
          </EarlierTraverse>
        ))}
      <NumberField
        field="swirlDeg"
        hint="From the duct’s axis"
        value={draft.swirlDeg}
        problem={problems.get('swirlDeg')}
        onChange={swirlDeg => edit(old => ({...old, swirlDeg}))}
      />
      <Segments
        label="Reverse flow"
        value={String(draft.reverseFlow)}
        options={REVERSE}
        onChange={value =>
          edit(old => ({...old, reverseFlow: value === 'undefined' ? undefined : value === 'true'}))
        }
      />
    </FoldingPanel>
  );
}
