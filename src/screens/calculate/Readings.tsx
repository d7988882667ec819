import {useContext, useEffect, useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../components/base/Button';
import {PageContext} from '../../components/base/pageController';
import {Text} from '../../components/base/Text';
import {describePlace} from '../../services/calculation/positions';
import {traverseOn, type TraverseGrid} from '../../services/calculation/traverse';
import {readingField, readingPosition} from '../../services/editor/readDraft';
import {MOST_POINTS_ON_A_DIAMETER, pointCount} from '../../services/sampling';
import {ReadingField} from './ReadingField';
import type {DraftProps} from './useDraft';

/** Every circular plan fits. A denser grid is shown a line at a time. */
const MOST_AT_ONCE = 2 * MOST_POINTS_ON_A_DIAMETER;

/** The Δp fields. Next on a line's last point moves on to the following line. */
export function Readings({
  draft,
  state: {problems, section, plan},
  dispatch,
  grid,
}: DraftProps & {grid: TraverseGrid}): ReactElement {
  const {lines, pointsPerLine} = grid;
  const count = pointCount(grid);
  const page = useContext(PageContext);
  const [wantedLine, showLine] = useState(0);
  useEffect(
    () =>
      page?.whenAbsent(field => {
        const position = readingPosition(grid, field);
        if (position !== undefined) showLine(Math.floor(position / pointsPerLine));
      }),
    [page, grid, pointsPerLine],
  );
  const isPaged = count > MOST_AT_ONCE;
  const line = isPaged ? Math.min(wantedLine, lines - 1) : 0;
  const texts = traverseOn(draft.traverses, grid)?.rows.map(row => row.deltaPPa);
  const reading = (_: unknown, place: number): ReactElement => {
    const position = line * pointsPerLine + place;
    const field = readingField(grid, position);
    const point = plan?.points[position];
    return (
      <ReadingField
        key={position}
        {...{grid, position, dispatch}}
        label={`Δp ${position + 1}`}
        hint={section && point && describePlace(section, point)}
        text={texts?.[position] ?? ''}
        problem={problems.get(field)}
        next={position + 1 < count ? readingField(grid, position + 1) : 'swirlDeg'}
      />
    );
  };
  return (
    <>
      {isPaged && (
        <>
          <Text face="strong">{`Line ${line + 1} of ${lines} · ${texts?.filter(text => text.trim()).length ?? 0} of ${count} points read`}</Text>
          <ButtonRow>
            <Button
              grow
              label="Previous line"
              repeats
              disabled={line === 0}
              onPress={() => showLine(line - 1)}
            />
            <Button
              grow
              label="Next line"
              repeats
              disabled={line === lines - 1}
              onPress={() => showLine(line + 1)}
            />
          </ButtonRow>
        </>
      )}
      {Array.from({length: isPaged ? pointsPerLine : count}, reading)}
    </>
  );
}
