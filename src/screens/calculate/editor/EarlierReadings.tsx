import {useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../../components/base/Button';
import {Dialog} from '../../../components/base/Dialog';
import {Text} from '../../../components/base/Text';
import {EarlierTraverse} from '../../../components/check/PlanNotices';
import type {TraverseForm} from '../../../services/editor/draft';
import type {Problems} from '../../../services/input/form';
import {QUANTITIES, READING_FIELDS, type ReadingQuantity} from '../../../services/input/quantities';
import {shownOf} from '../../../services/input/shownNumber';
import {readingField} from '../../../services/editor/readingFields';
import {traverseGridOf} from '../../../services/calculation/traverse';
import {describeGrid} from '../../../services/sampling';
import {counted} from '../../../services/text/words';
import {EarlierReadingField} from './ReadingField';
import type {Dispatch} from './useDraft';

type Props = {traverse: TraverseForm; problems: Problems; dispatch: Dispatch};

/** A traverse on another grid. A reading in it that blocks Save gets its field here. */
export function EarlierReadings({traverse, problems, dispatch}: Props): ReactElement {
  const grid = traverseGridOf(traverse);
  const textsOf = (id: ReadingQuantity): string[] =>
    traverse.rows.map(row => shownOf(row[id], QUANTITIES[id]).text.trim());
  const temperatures = textsOf('pointTempC');
  const cells = traverse.rows.flatMap((row, position) =>
    READING_FIELDS.map(quantity => ({
      ...{position, quantity},
      field: readingField(grid, position, quantity),
      text: row[quantity],
    })),
  );
  // A field stays once shown, or it would vanish at the first valid digit.
  const [shown, setShown] = useState<string[]>([]);
  const wrong = cells
    .map(({field}) => field)
    .filter(field => problems.has(field) && !shown.includes(field));
  if (wrong.length > 0) setShown([...shown, ...wrong]);
  const [deleting, setDeleting] = useState(false);
  return (
    <EarlierTraverse grid={grid} readings={textsOf('deltaPPa')}>
      {temperatures.some(Boolean) && (
        <Text face="small">{`Temperature in °C: ${temperatures.map(text => text || '–').join('; ')}`}</Text>
      )}
      {cells
        .filter(({field}) => shown.includes(field))
        .map(({field, ...cell}) => (
          <EarlierReadingField
            key={field}
            grid={grid}
            {...cell}
            problem={problems.get(field)}
            dispatch={dispatch}
          />
        ))}
      <ButtonRow>
        <Button
          grow
          label="Go back to this grid"
          onPress={() => dispatch({type: 'returnToGrid', grid})}
        />
        <Button grow kind="danger" label="Delete this traverse" onPress={() => setDeleting(true)} />
      </ButtonRow>
      {deleting && (
        <Dialog
          title="Delete this traverse?"
          text={`The ${counted(cells.filter(({text}) => text.trim()).length, 'reading')} for ${describeGrid(grid.shape, grid)} will be lost, and no longer count towards the verdict.`}
          actions={[
            {
              kind: 'danger',
              label: 'Delete',
              onPress: () => dispatch({type: 'deleteTraverse', grid}),
            },
          ]}
          onClose={() => setDeleting(false)}
        />
      )}
    </EarlierTraverse>
  );
}
