import type {ReactElement} from 'react';
import {FieldMessage} from '../../../components/form/FieldMessage';
import {NumberField} from '../../../components/form/NumberField';
import type {ButtonProps} from '../../../components/base/Button';
import type {TraverseGrid} from '../../../services/calculation/traverse';
import type {Edit} from '../../../services/editor/edits';
import {
  fieldAfterReading,
  readingField,
  readingLabel,
} from '../../../services/editor/readingFields';
import type {ReadingQuantity} from '../../../services/input/quantities';
import type {Problem} from '../../../services/input/typedNumber';
import type {Pasted} from './PasteDialog';
import type {Dispatch} from './useDraft';

type Reading = {
  grid: TraverseGrid;
  position: number;
  quantity: ReadingQuantity;
  problem?: Problem;
  dispatch: Dispatch;
};

function typing({grid, position, quantity}: Reading, text: string): Edit {
  return {type: 'typeReading', grid, position, quantity, text};
}

/** A negative Δp is refused, with one tap to record it as reverse flow. */
function reverseFlowAction({
  grid,
  position,
  quantity,
  problem,
  dispatch,
}: Reading): ButtonProps | undefined {
  if (quantity !== 'deltaPPa' || !problem?.negative) return undefined;
  return {
    label: 'Record 0 and mark reverse flow',
    onPress: () => dispatch({type: 'recordReverseFlow', grid, position}),
  };
}

type CellProps = Reading & {text: string; placeholder?: string; onPaste: (pasted: Pasted) => void};

/** A reading in its point's row. */
export function ReadingCell({text, placeholder, onPaste, ...reading}: CellProps): ReactElement {
  const {grid, position, quantity, problem, dispatch} = reading;
  return (
    <NumberField
      isCell
      {...{quantity, problem, placeholder}}
      field={readingField(grid, position, quantity)}
      label={readingLabel(quantity, position)}
      value={text}
      next={fieldAfterReading(grid, position, quantity)}
      onChange={typed => dispatch(typing(reading, typed))}
      onPasteCells={cells => onPaste({position, quantity, text: cells})}
    />
  );
}

/** A cell's problem, under its row. */
export function ReadingMessage(reading: Reading & {problem: Problem}): ReactElement {
  const {position, quantity, problem, dispatch} = reading;
  return (
    <FieldMessage
      problem={problem}
      label={readingLabel(quantity, position)}
      isWrong={!problem.unfinished}
      action={reverseFlowAction(reading)}
      onChange={text => dispatch(typing(reading, text))}
    />
  );
}

/** A reading of a traverse on another grid. */
export function EarlierReadingField({text, ...reading}: Reading & {text: string}): ReactElement {
  const {grid, position, quantity, problem, dispatch} = reading;
  return (
    <NumberField
      {...{quantity, problem}}
      field={readingField(grid, position, quantity)}
      label={`Earlier ${readingLabel(quantity, position)}`}
      value={text}
      action={reverseFlowAction(reading)}
      onChange={typed => dispatch(typing(reading, typed))}
    />
  );
}
