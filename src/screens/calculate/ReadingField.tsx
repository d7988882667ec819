import type {ReactElement} from 'react';
import {NumberField} from '../../components/form/NumberField';
import {readingField} from '../../services/editor/readDraft';
import type {TraverseGrid} from '../../services/calculation/traverse';
import type {Problem} from '../../services/input/typedNumber';
import type {Dispatch} from './useDraft';

type Props = {
  grid: TraverseGrid;
  position: number;
  label: string;
  text: string;
  problem?: Problem;
  hint?: string;
  next?: string;
  dispatch: Dispatch;
};

/** One Δp. A negative one is refused, with one tap to record it as reverse flow. */
export function ReadingField({grid, position, text, dispatch, ...field}: Props): ReactElement {
  const reverse = {
    label: 'Record 0 and mark reverse flow',
    onPress: () => dispatch({type: 'recordReverseFlow', grid, position}),
  };
  return (
    <NumberField
      {...field}
      field={readingField(grid, position)}
      quantity="deltaPPa"
      value={text}
      action={field.problem?.negative ? reverse : undefined}
      onChange={typed => dispatch({type: 'typeReading', grid, position, text: typed})}
    />
  );
}
