import type {ReactElement} from 'react';
import {NumberField} from '../../../components/form/NumberField';
import type {ConditionField} from '../../../services/calculation/inputs';
import type {Draft} from '../../../services/editor/draft';
import type {Problems} from '../../../services/input/form';
import {fieldAfter} from '../../../services/input/quantities';
import type {Problem} from '../../../services/input/typedNumber';
import type {Dispatch} from './useDraft';

type InputProps = {
  field: ConditionField;
  value: string;
  problem?: Problem;
  next?: string;
  dispatch: Dispatch;
};

function ConditionInput({field, value, problem, next, dispatch}: InputProps): ReactElement {
  return (
    <NumberField<string>
      {...{field, value, problem, next}}
      onChange={text => dispatch({type: 'typeCondition', field, text})}
    />
  );
}

type Props = {
  fields: readonly ConditionField[];
  /** Where Next goes from the last field. */
  nextAfterLast?: string;
  conditions: Draft['conditions'];
  problems: Problems;
  dispatch: Dispatch;
};

export function ConditionInputs({
  fields,
  nextAfterLast,
  conditions,
  problems,
  dispatch,
}: Props): ReactElement[] {
  return fields.map(field => (
    <ConditionInput
      key={field}
      field={field}
      value={conditions[field]}
      problem={problems.get(field)}
      next={fieldAfter(fields, field) ?? nextAfterLast}
      dispatch={dispatch}
    />
  ));
}
