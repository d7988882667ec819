import {useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../../components/base/Button';
import {Dialog} from '../../../components/base/Dialog';
import {EarlierTraverse} from '../../../components/check/PlanNotices';
import type {TraverseForm} from '../../../services/editor/draft';
import type {Problems} from '../../../services/input/form';
import {READING_FIELDS} from '../../../services/input/quantities';
import {readingField} from '../../../services/editor/readingFields';
import {traverseGridOf} from '../../../services/calculation/traverse';
import {describeGrid} from '../../../services/sampling';
import {counted} from '../../../services/text/words';
import {ReadingField} from './ReadingField';
import type {Dispatch} from './useDraft';

type Props = {traverse: TraverseForm; problems: Problems; dispatch: Dispatch};

/** A traverse on another grid. A reading in it that blocks Save gets its field here. */
export function EarlierReadings({traverse, problems, dispatch}: Props): ReactElement {
  const grid = traverseGridOf(traverse);
  const texts = traverse.rows.map(row => row.deltaPPa);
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
    <EarlierTraverse grid={grid} readings={texts}>
      {cells
        .filter(({field}) => shown.includes(field))
        .map(({field, ...cell}) => (
          <ReadingField
            key={field}
            isEarlier
            {...grid}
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
          text={`The ${counted(texts.filter(text => text.trim()).length, 'reading')} for ${describeGrid(grid.shape, grid)} will be lost, and no longer count towards the verdict.`}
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
