import {useContext, useEffect, useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../../components/base/Button';
import {PageContext} from '../../../components/base/pageController';
import {Text} from '../../../components/base/Text';
import {CellHeading, CellRow, CellRows} from '../../../components/form/CellRow';
import {QuantityHeading} from '../../../components/form/QuantityHeading';
import {useLargeText} from '../../../components/theme';
import type {TraverseGrid} from '../../../services/calculation/traverse';
import {BLANK_ROW, type RowForm} from '../../../services/editor/draft';
import type {DraftState} from '../../../services/editor/readDraft';
import {readingField, readingPosition} from '../../../services/editor/readingFields';
import {MOST_POINTS_ON_A_DIAMETER, pointCount} from '../../../services/sampling';
import {PasteDialog, type Pasted} from './PasteDialog';
import {ReadingRow} from './ReadingRow';
import type {Dispatch} from './useDraft';
import type {Place} from './usePlan';

/** Every circular plan fits. A denser grid is shown a line at a time. */
const MOST_AT_ONCE = 2 * MOST_POINTS_ON_A_DIAMETER;

function Headings({hasMarks}: {hasMarks: boolean}): ReactElement {
  // In large text, each row spells out its own place and velocity.
  const hasLargeText = useLargeText();
  return (
    <CellRow
      isFirstWider
      lead={!hasLargeText && <CellHeading>{`Point,\n${hasMarks ? 'mark' : 'depth'}`}</CellHeading>}
      first={<QuantityHeading id="deltaPPa" label="Δp" />}
      second={<QuantityHeading id="pointTempC" label="Temp." />}
      result={!hasLargeText && <CellHeading>v, m/s</CellHeading>}
    />
  );
}

type Props = Pick<DraftState, 'problems' | 'velocities'> & {
  grid: TraverseGrid;
  places: readonly Place[];
  hasMarks: boolean;
  rows?: readonly RowForm[];
  gasTempC?: number;
  dispatch: Dispatch;
};

/** A row for each point. Next on a line's last point moves on to the following line. */
export function Readings({
  grid,
  places,
  hasMarks,
  rows,
  gasTempC,
  problems,
  velocities,
  dispatch,
}: Props): ReactElement {
  const [pasted, setPasted] = useState<Pasted>();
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
  const rowAt = (position: number): ReactElement => (
    <ReadingRow
      key={readingField(grid, position)}
      {...{grid, position, gasTempC, dispatch}}
      place={places[position]}
      row={rows?.[position] ?? BLANK_ROW}
      deltaPProblem={problems.get(readingField(grid, position))}
      tempProblem={problems.get(readingField(grid, position, 'pointTempC'))}
      velocityMs={velocities.get(position + 1)}
      onPaste={setPasted}
    />
  );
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
      <CellRows>
        <Headings hasMarks={hasMarks} />
        {positions.map(rowAt)}
      </CellRows>
      <Button
        icon="paste"
        label="Paste readings"
        onPress={() => setPasted({position: 0, quantity: 'deltaPPa', text: ''})}
      />
      {pasted && (
        <PasteDialog
          {...{pasted, count, rows}}
          onClose={() => setPasted(undefined)}
          onFill={texts => {
            setPasted(undefined);
            dispatch({type: 'fillReadings', grid, texts});
          }}
        />
      )}
    </>
  );
}
