import type {ReactElement} from 'react';
import {NumberField} from '../../../components/form/NumberField';
import type {TraverseGrid} from '../../../services/calculation/traverse';
import {fieldAfterReading, readingField} from '../../../services/editor/readingFields';
import {QUANTITIES, type ReadingQuantity} from '../../../services/input/quantities';
import type {Problem} from '../../../services/input/typedNumber';
import type {Dispatch} from './useDraft';

/** The grid comes as three plain values, so that a keystroke in one reading renders no other. */
type Props = TraverseGrid & {
  position: number;
  quantity: ReadingQuantity;
  text: string;
  problem?: Problem;
  hint?: string;
  isEarlier?: boolean;
  dispatch: Dispatch;
};

/** One reading. A negative Δp is refused, with one tap to record it as reverse flow. */
export function ReadingField({
  shape,
  lines,
  pointsPerLine,
  position,
  quantity,
  text,
  problem,
  hint,
  isEarlier,
  dispatch,
}: Props): ReactElement {
  const grid = {shape, lines, pointsPerLine};
  const reverse = {
    label: 'Record 0 and mark reverse flow',
    onPress: () => dispatch({type: 'recordReverseFlow', grid, position}),
  };
  return (
    <NumberField
      {...{quantity, problem, hint}}
      field={readingField(grid, position, quantity)}
      label={`${isEarlier ? 'Earlier ' : ''}${QUANTITIES[quantity].label} ${position + 1}`}
      value={text}
      next={isEarlier ? undefined : fieldAfterReading(grid, position, quantity)}
      action={quantity === 'deltaPPa' && problem?.negative ? reverse : undefined}
      onChange={typed => dispatch({type: 'typeReading', grid, position, quantity, text: typed})}
    />
  );
}
