import type {ReactElement} from 'react';
import {NumberField} from '../../components/form/NumberField';
import type {ConditionField} from '../../services/calculation/inputs';
import type {Draft} from '../../services/editor/draft';
import type {Problems} from '../../services/input/form';
import type {Dispatch} from './useDraft';

export type ConditionProps = {
  conditions: Draft['conditions'];
  problems: Problems;
  dispatch: Dispatch;
};

type Props = ConditionProps & {field: ConditionField; next?: ConditionField; hint?: string};

export function ConditionInput({conditions, problems, dispatch, ...input}: Props): ReactElement {
  const {field} = input;
  return (
    <NumberField<ConditionField>
      {...input}
      value={conditions[field]}
      problem={problems.get(field)}
      onChange={text => dispatch({type: 'typeCondition', field, text})}
    />
  );
}
