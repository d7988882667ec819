import type {ReactElement} from 'react';
import {Text} from '../../components/base/Text';
import {Field} from '../../components/form/Field';
import {NumberField} from '../../components/form/NumberField';
import {SectionFields} from '../../components/form/SectionFields';
import {Select} from '../../components/form/Select';
import type {StackProps} from '../../navigation/routes';
import {sectionForm} from '../../services/library/duct';
import {
  KP_FORMULA,
  ownLabelOf,
  readDuct,
  readNozzle,
  readPitot,
} from '../../services/library/items';
import {QUANTITIES} from '../../services/input/quantities';
import {textOf} from '../../services/input/typedNumber';
import {useServices} from '../shared/services';
import {ItemForm} from './ItemForm';
import {useEditedItem} from './useEditedItem';

const TYPES = [
  {value: 'S', label: 'Type S'},
  {value: 'L', label: 'Type L'},
] as const;

export function DuctScreen({route: {params}}: StackProps<'Duct'>): ReactElement {
  const {ducts} = useServices().database;
  const {old, save} = useEditedItem(ducts, params.id);
  return (
    <ItemForm
      initial={{name: old?.name ?? '', section: sectionForm(old?.section ?? params.section)}}
      read={readDuct}
      save={save}
    >
      {({form, problems, edit, bind}) => (
        <>
          <Field {...bind('name')} label="Name" value={form.name} />
          <SectionFields
            form={form.section}
            problems={problems}
            onEdit={change => edit(was => ({...was, section: change(was.section)}))}
          />
        </>
      )}
    </ItemForm>
  );
}

export function PitotScreen({route}: StackProps<'Pitot'>): ReactElement {
  const {pitots} = useServices().database;
  const {old, save} = useEditedItem(pitots, route.params.id);
  const initial = {
    name: old?.name ?? '',
    type: old?.type ?? 'S',
    coefficientKp: textOf(old?.coefficientKp, QUANTITIES.coefficientKp),
    serial: old?.serial ?? '',
  };
  return (
    <ItemForm initial={initial} read={readPitot} save={save}>
      {({form, edit, bind}) => (
        <>
          <Field {...bind('name')} label="Name" value={form.name} next="coefficientKp" />
          <Select
            label="Type"
            value={form.type}
            options={TYPES}
            onChange={type => edit(was => ({...was, type}))}
          />
          <NumberField {...bind('coefficientKp')} value={form.coefficientKp} next="serial" />
          <Text face="small" tone="muted">
            {KP_FORMULA}
          </Text>
          <Field {...bind('serial')} label="Serial number" hint="Optional" value={form.serial} />
        </>
      )}
    </ItemForm>
  );
}

export function NozzleScreen({route}: StackProps<'Nozzle'>): ReactElement {
  const {nozzles} = useServices().database;
  const {old, save} = useEditedItem(nozzles, route.params.id);
  const initial = {
    nozzleMm: textOf(old?.diameterMm, QUANTITIES.nozzleMm),
    label: (old && ownLabelOf(old)) ?? '',
  };
  return (
    <ItemForm initial={initial} read={readNozzle} save={save}>
      {({form, bind}) => (
        <>
          <NumberField {...bind('nozzleMm')} value={form.nozzleMm} next="label" />
          <Field {...bind('label')} label="Label" hint="Optional" value={form.label} />
        </>
      )}
    </ItemForm>
  );
}
