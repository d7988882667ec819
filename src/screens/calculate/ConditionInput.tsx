import type {ReactElement} from 'react';
import {NumberField} from '../../components/form/NumberField';
import type {ConditionField} from '../../services/records/calculation';
import type {Draft} from '../../services/records/draft';
import type {Problems} from '../../services/records/form';
import type {Edit} from './useDraft';

export type ConditionProps = {conditions: Draft['conditions']; problems: Problems; edit: Edit};

type Props = ConditionProps & {field: ConditionField; next?: ConditionField; hint?: string};

export function ConditionInput({
  conditions,
  problems,
  edit,
  field,
  next,
  hint,
}: Props): ReactElement {
  return (
    <NumberField<ConditionField>
      {...{field, next, hint}}
      value={conditions[field]}
      problem={problems.get(field)}
      onChange={text => edit(old => ({...old, conditions: {...old.conditions, [field]: text}}))}
    />
  );
}
