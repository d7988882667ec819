import {useContext, useEffect, useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../../components/base/Button';
import {PageContext} from '../../../components/base/pageController';
import {Text} from '../../../components/base/Text';
import {describePlace} from '../../../services/calculation/positions';
import type {TraverseGrid} from '../../../services/calculation/traverse';
import {BLANK_ROW, type RowForm} from '../../../services/editor/draft';
import type {DraftState} from '../../../services/editor/readDraft';
import {readingField, readingPosition} from '../../../services/editor/readingFields';
import {READING_FIELDS} from '../../../services/input/quantities';
import {MOST_POINTS_ON_A_DIAMETER, pointCount} from '../../../services/sampling';
import {ReadingField} from './ReadingField';
import type {Dispatch} from './useDraft';

/** Every circular plan fits. A denser grid is shown a line at a time. */
const MOST_AT_ONCE = 2 * MOST_POINTS_ON_A_DIAMETER;

type Props = Pick<DraftState, 'section' | 'plan' | 'problems'> & {
  grid: TraverseGrid;
  rows?: readonly RowForm[];
  dispatch: Dispatch;
};

/** The fields of each point. Next on a line's last point moves on to the following line. */
export function Readings({grid, rows, section, plan, problems, dispatch}: Props): ReactElement {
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
  const readings = (position: number): ReactElement[] => {
    const point = plan?.points[position];
    return READING_FIELDS.map(quantity => {
      const field = readingField(grid, position, quantity);
      return (
        <ReadingField
          key={field}
          {...grid}
          {...{position, quantity, dispatch}}
          hint={section && plan && point && describePlace(section, plan, point)}
          text={(rows?.[position] ?? BLANK_ROW)[quantity]}
          problem={problems.get(field)}
        />
      );
    });
  };
  const positions = Array.from(
    {length: isPaged ? pointsPerLine : count},
    (_, place) => line * pointsPerLine + place,
  );
  return (
    <>
      {isPaged && (
        <>
          <Text face="strong">{`Line ${line + 1} of ${lines} · ${rows?.filter(row => row.deltaPPa.trim()).length ?? 0} of ${count} points read`}</Text>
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
      {positions.flatMap(readings)}
    </>
  );
}
