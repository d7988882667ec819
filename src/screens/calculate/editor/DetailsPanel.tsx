import type {ReactElement, Ref} from 'react';
import type {ViewInstance} from 'react-native';
import {Panel} from '../../../components/base/Panel';
import {Text} from '../../../components/base/Text';
import {DayField} from '../../../components/form/DayField';
import {Field} from '../../../components/form/Field';
import {
  DETAIL_FIELDS,
  DETAIL_LABELS,
  type DetailField,
} from '../../../services/calculation/details';
import type {DetailsForm} from '../../../services/editor/detailsForm';
import type {Problems} from '../../../services/input/form';
import {fieldAfter} from '../../../services/input/quantities';
import type {Problem} from '../../../services/input/typedNumber';
import type {Dispatch} from './useDraft';

type InputProps = {field: DetailField; value: string; problem?: Problem; dispatch: Dispatch};

function DetailInput({field, value, problem, dispatch}: InputProps): ReactElement {
  const input = {
    ...{field, value, problem},
    label: DETAIL_LABELS[field],
    next: fieldAfter(DETAIL_FIELDS, field),
    onChange: (text: string) => dispatch({type: 'typeDetail', field, text}),
  };
  return field === 'measuredOn' ? (
    <DayField {...input} />
  ) : (
    <Field {...input} multiline={field === 'notes'} />
  );
}

type Props = {form: DetailsForm; problems: Problems; dispatch: Dispatch; ref: Ref<ViewInstance>};

export function DetailsPanel({form, problems, dispatch, ref}: Props): ReactElement {
  return (
    <Panel ref={ref} title="Job details">
      <Text face="small" tone="muted">
        Optional. They appear on the result and in exports.
      </Text>
      {DETAIL_FIELDS.map(field => (
        <DetailInput
          key={field}
          {...{field, dispatch}}
          value={form[field]}
          problem={problems.get(field)}
        />
      ))}
    </Panel>
  );
}
