import {useState, type ReactElement} from 'react';
import {FoldingPanel} from '../../components/base/Panel';
import {NumberField} from '../../components/form/NumberField';
import {Segments} from '../../components/form/Segments';
import {hasFlowReadings} from '../../services/editor/measurements';
import {isReadingField, readingField} from '../../services/editor/readDraft';
import {sameTraverseGrid} from '../../services/calculation/traverse';
import {EarlierReadings} from './EarlierReadings';
import {Readings} from './Readings';
import type {DraftProps} from './useDraft';

const REVERSE = [
  {value: 'undefined', label: 'Not checked'},
  {value: 'false', label: 'None'},
  {value: 'true', label: 'Seen'},
];

/** Above the check, so that the verdict growing and shrinking never moves the field being typed in. */
export function ReadingsPanel({draft, state, dispatch}: DraftProps): ReactElement {
  const {grid, problems} = state;
  const [open, setOpen] = useState(hasFlowReadings(draft));
  const hasProblem = [...problems.keys()].some(
    field => isReadingField(field) || field === 'swirlDeg',
  );
  if (hasProblem && !open) setOpen(true);
  return (
    <FoldingPanel
      title="Flow readings"
      hint="Optional: Δp, flow angle, reverse flow"
      open={open}
      onToggle={() => setOpen(!open)}
    >
      {grid && <Readings {...{draft, state, dispatch, grid}} />}
      {draft.traverses
        .filter(traverse => !grid || !sameTraverseGrid(traverse, grid))
        .map(traverse => (
          <EarlierReadings key={readingField(traverse, 0)} {...{traverse, problems, dispatch}} />
        ))}
      <NumberField
        field="swirlDeg"
        value={draft.swirlDeg}
        problem={problems.get('swirlDeg')}
        onChange={swirlDeg => dispatch({type: 'set', values: {swirlDeg}})}
      />
      <Segments
        label="Reverse flow"
        value={String(draft.reverseFlow)}
        options={REVERSE}
        onChange={value => {
          const reverseFlow = value === 'undefined' ? undefined : value === 'true';
          dispatch({type: 'set', values: {reverseFlow}});
        }}
      />
    </FoldingPanel>
  );
}
