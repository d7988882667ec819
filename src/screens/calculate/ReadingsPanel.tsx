import {useCallback, useState, type ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Notice} from '../../components/base/Notice';
import {FoldingPanel} from '../../components/base/Panel';
import {NumberField} from '../../components/form/NumberField';
import {Segments} from '../../components/form/Segments';
import {sameTraverseGrid} from '../../services/records/assessment';
import {readingTexts, settled, withGrid, withReading} from '../../services/records/edits';
import {readingField, readingPosition} from '../../services/records/readDraft';
import {describeGrid, pointCount} from '../../services/sampling';
import type {DraftProps} from './useDraft';

const REVERSE = [
  {value: 'undefined', label: 'Not checked'},
  {value: 'false', label: 'None'},
  {value: 'true', label: 'Seen'},
];

/** Above the check, so that the verdict growing and shrinking never moves the field being typed in. */
export function ReadingsPanel({
  draft,
  state: {grid, problems, assessment},
  edit,
  startsOpen,
}: DraftProps & {startsOpen: boolean}): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  const {shape, lines = 0, pointsPerLine = 0} = grid ?? {};
  const type = useCallback(
    (field: string, text: string) =>
      shape &&
      edit(old =>
        withReading(old, {shape, lines, pointsPerLine}, readingPosition(field) ?? 0, text),
      ),
    [edit, shape, lines, pointsPerLine],
  );
  const count = pointCount({lines, pointsPerLine});
  const texts = grid && readingTexts(draft, grid);
  const hasProblem = [...problems.keys()].some(
    field => readingPosition(field) !== undefined || field === 'earlier' || field === 'swirlDeg',
  );
  const reading = (_: unknown, position: number): ReactElement => {
    const field = readingField(position);
    const point = assessment?.plan.points[position];
    const hint = `Line ${Math.floor(position / pointsPerLine) + 1}${point ? `, ${point.depthMm} mm` : ''}`;
    return (
      <NumberField
        key={field}
        field={field}
        quantity="deltaPPa"
        label={`Δp ${position + 1}`}
        hint={hint}
        value={texts?.[position] ?? ''}
        problem={problems.get(field)}
        next={position + 1 < count ? readingField(position + 1) : 'swirlDeg'}
        onChange={type}
      />
    );
  };
  return (
    <FoldingPanel
      title="Flow readings"
      hint="Optional: Δp, flow angle, reverse flow"
      open={open || hasProblem}
      onToggle={() => setOpen(!open)}
    >
      {(open || hasProblem) && Array.from({length: count}, reading)}
      {draft.traverses
        .filter(traverse => !grid || !sameTraverseGrid(traverse, grid))
        .map(({texts: earlier, ...other}) => (
          <Notice
            key={JSON.stringify(other)}
            title={`Earlier traverse, ${describeGrid(other.shape, other)}`}
            text={`${earlier.map(text => text || '–').join('; ')} Pa`}
          >
            <Button
              label="Go back to this grid"
              onPress={() => edit(old => settled(withGrid(old, other)))}
            />
          </Notice>
        ))}
      <NumberField
        field="swirlDeg"
        hint="From the duct’s axis"
        value={draft.swirlDeg}
        problem={problems.get('swirlDeg')}
        onChange={(_, swirlDeg) => edit(old => ({...old, swirlDeg}))}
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
