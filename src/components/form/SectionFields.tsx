import type {ReactElement, ReactNode} from 'react';
import {
  answerRunEnd,
  typeInSection,
  type SectionField,
  type SectionForm,
} from '../../services/library/duct';
import type {Problems} from '../../services/input/form';
import type {Shape} from '../../services/sampling';
import {Button} from '../base/Button';
import {Notice} from '../base/Notice';
import {NumberField} from './NumberField';
import type {Option} from './Segments';
import {Select} from './Select';

const SHAPES: Option<Shape>[] = [
  {value: 'circular', label: 'Circular'},
  {value: 'rectangular', label: 'Rectangular'},
];

type Props = {
  form: SectionForm;
  problems: Problems;
  onEdit: (edit: (form: SectionForm) => SectionForm) => void;
  autoFocus?: boolean;
  /** Goes under the downstream length. */
  question?: ReactNode;
};

/** The duct's shape, size, straight run and ports. */
export function SectionFields({form, problems, onEdit, autoFocus, question}: Props): ReactElement {
  const field = (id: SectionField, hint: string, next?: SectionField): ReactElement => (
    <NumberField<SectionField>
      key={id}
      field={id}
      hint={hint}
      next={next}
      value={form.texts[id]}
      problem={form.endsAtOutlet && id === 'distanceToOutletMm' ? undefined : problems.get(id)}
      autoFocus={autoFocus && id === 'diameterMm'}
      onChange={text => onEdit(old => typeInSection(old, id, text))}
    />
  );
  const isAnswered =
    form.endsAtOutlet || (form.endsAtOutlet === false && form.texts.distanceToOutletMm === '');
  return (
    <>
      <Select
        label="Shape"
        value={form.shape}
        options={SHAPES}
        onChange={shape => onEdit(old => ({...old, shape}))}
      />
      {form.shape === 'circular'
        ? field('diameterMm', 'Inside', 'upstreamStraightMm')
        : [
            field('widthMm', 'The side with the ports', 'depthMm'),
            field('depthMm', 'The way the probe goes', 'upstreamStraightMm'),
          ]}
      {field('upstreamStraightMm', 'Last disturbance to ports', 'downstreamStraightMm')}
      {field('downstreamStraightMm', 'Ports to next disturbance')}
      {question}
      {isAnswered && (
        <Notice
          text={
            form.endsAtOutlet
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
      {field('distanceToOutletMm', 'Optional', 'portCount')}
      {field('portCount', 'Optional', 'portLengthMm')}
      {field('portLengthMm', 'Optional. Inner wall to the port’s outer face')}
    </>
  );
}
