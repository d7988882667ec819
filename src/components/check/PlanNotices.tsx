import {memo, type ReactElement, type ReactNode} from 'react';
import {describeChange, sharedSpotNote} from '../../services/en15259';
import type {Assessment} from '../../services/records/assessment';
import type {TraverseGrid} from '../../services/records/calculation';
import {describeGrid} from '../../services/sampling';
import {Notice} from '../base/Notice';

/** The wall moves that a suggested plan comes with. */
export const SuggestedMoves = memo(function SuggestedMoves({
  assessment: {suggestedMoves, plan},
}: {
  assessment: Assessment;
}): ReactElement | null {
  if (suggestedMoves.length === 0) return null;
  const moves = suggestedMoves
    .map(move => `${move.field.toLowerCase()}, ${describeChange(move)}`)
    .join('; ');
  return (
    <Notice text={`Already held clear of the wall: ${moves}. ${sharedSpotNote(plan) ?? ''}`} />
  );
});

type TraverseProps = {
  grid: TraverseGrid;
  readings: readonly (string | number | null)[];
  children?: ReactNode;
};

export function EarlierTraverse({grid, readings, children}: TraverseProps): ReactElement {
  return (
    <Notice
      title={`Earlier traverse, ${describeGrid(grid.shape, grid)}`}
      text={`${readings.map(reading => String(reading ?? '') || '–').join('; ')} Pa`}
    >
      {children}
    </Notice>
  );
}
