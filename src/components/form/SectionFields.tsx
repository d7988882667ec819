import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Problems} from '../../services/input/form';
import {
  fieldAfter,
  RUN_FIELDS,
  SECTION_OPTION_FIELDS,
  SIZE_FIELDS,
} from '../../services/input/quantities';
import type {Problem} from '../../services/input/typedNumber';
import {
  answerRunEnd,
  typeInSection,
  type SectionField,
  type SectionForm,
} from '../../services/library/duct';
import type {Shape} from '../../services/sampling';
import {Button} from '../base/Button';
import {Notice} from '../base/Notice';
import {space, useLargeText} from '../theme';
import {Checkbox} from './Checkbox';
import {NumberField} from './NumberField';
import type {Option} from './Segments';
import {Select} from './Select';

const SHAPES: Option<Shape>[] = [
  {value: 'circular', label: 'Circular'},
  {value: 'rectangular', label: 'Rectangular'},
];

type OnEdit = (edit: (form: SectionForm) => SectionForm) => void;

type InputProps = {
  field: SectionField;
  value: string;
  problem?: Problem;
  next?: SectionField;
  autoFocus?: boolean;
  onEdit: OnEdit;
};

function SectionInput({field, value, problem, next, autoFocus, onEdit}: InputProps): ReactElement {
  return (
    <NumberField<SectionField>
      {...{field, value, problem, next, autoFocus}}
      onChange={text => onEdit(old => typeInSection(old, field, text))}
    />
  );
}

type Props = {
  form: SectionForm;
  problems: Problems;
  onEdit: OnEdit;
  autoFocus?: boolean;
  /** Goes beside the shape, so that it is in view while the size is typed. */
  preview?: ReactNode;
  /** Goes under the downstream length. */
  question?: ReactNode;
};

/** The duct's shape, size, straight run and ports. */
export function SectionFields({
  form: {shape, texts, endsAtOutlet, portsOnBothSides},
  problems,
  onEdit,
  autoFocus,
  preview,
  question,
}: Props): ReactElement {
  const hasLargeText = useLargeText();
  // Next stops at the end of a group. After the last required number, that uncovers the verdict.
  const inputs = (group: readonly SectionField[]): ReactElement[] =>
    group.map(field => (
      <SectionInput
        key={field}
        field={field}
        value={texts[field]}
        problem={endsAtOutlet && field === 'distanceToOutletMm' ? undefined : problems.get(field)}
        next={fieldAfter(group, field)}
        autoFocus={autoFocus && field === 'diameterMm'}
        onEdit={onEdit}
      />
    ));
  const isAnswered = endsAtOutlet || (endsAtOutlet === false && texts.distanceToOutletMm === '');
  return (
    <>
      <View style={hasLargeText ? styles.stacked : styles.sideBySide}>
        <View style={!hasLargeText && styles.shape}>
          <Select
            label="Shape"
            value={shape}
            options={SHAPES}
            onChange={picked => onEdit(old => ({...old, shape: picked}))}
          />
        </View>
        {preview}
      </View>
      {inputs([...SIZE_FIELDS[shape], ...RUN_FIELDS])}
      {question}
      {isAnswered && (
        <Notice
          text={
            endsAtOutlet
              ? 'This run ends at the open outlet.'
              : 'This run ends at a bend or another disturbance.'
          }
        >
          <Button
            label="Change this answer"
            onPress={() => onEdit(old => answerRunEnd(old, undefined))}
          />
        </Notice>
      )}
      {inputs(SECTION_OPTION_FIELDS)}
      <Checkbox
        label="Ports on both sides"
        hint="Each point is worked from its nearer port"
        isChecked={portsOnBothSides === true}
        onChange={isChecked => onEdit(old => ({...old, portsOnBothSides: isChecked || undefined}))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  stacked: {gap: space.m},
  shape: {flex: 1},
});
