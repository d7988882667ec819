import type {ReactElement, ReactNode} from 'react';
import {changeWords, sharedSpotNote} from '../../services/en15259';
import type {Assessment} from '../../services/calculation/assessment';
import type {TraverseGrid} from '../../services/calculation/traverse';
import {describeGrid} from '../../services/sampling';
import {Notice} from '../base/Notice';

/** The wall moves that a suggested plan comes with. */
export function SuggestedMoves({
  assessment: {section, suggestedMoves, plan},
}: {
  assessment: Assessment;
}): ReactElement | null {
  if (suggestedMoves.length === 0) return null;
  const moves = suggestedMoves.map(move => {
    const {subject, change} = changeWords(move, section);
    return `${subject}: ${change}`;
  });
  const text = [...moves, sharedSpotNote(plan)].filter(Boolean).join('\n');
  return <Notice title="Held clear of the wall" text={text} />;
}

type TraverseProps = {
  grid: TraverseGrid;
  /** As text, blank where none was taken. */
  readings: readonly string[];
  children?: ReactNode;
};

export function EarlierTraverse({grid, readings, children}: TraverseProps): ReactElement {
  return (
    <Notice
      title={`Earlier traverse, ${describeGrid(grid.shape, grid)}`}
      text={`Δp in Pa: ${readings.map(reading => reading.trim() || '–').join('; ')}`}
    >
      {children}
    </Notice>
  );
}
