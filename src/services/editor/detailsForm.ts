import {
  DETAIL_FIELDS,
  DETAIL_LABELS,
  MOST_NOTE_CHARACTERS,
  type DetailField,
  type Details,
} from '../calculation/details';
import type {FormReader} from '../input/form';
import {dayInWords} from '../input/typedDay';

export type DetailsForm = Record<DetailField, string>;

export function detailsForm(details: Details = {}): DetailsForm {
  const texts = {...details, measuredOn: details.measuredOn && dayInWords(details.measuredOn)};
  return Object.fromEntries(DETAIL_FIELDS.map(field => [field, texts[field] ?? ''])) as DetailsForm;
}

function readDetail(reader: FormReader, field: DetailField, text: string): string | undefined {
  const label = DETAIL_LABELS[field];
  if (field === 'measuredOn') return reader.optionalDay(field, label, text);
  return reader.optionalText(
    field,
    label,
    text,
    field === 'notes' ? MOST_NOTE_CHARACTERS : undefined,
  );
}

/** The details that are given and valid. Undefined if there are none. */
export function readDetails(reader: FormReader, form: DetailsForm): Details | undefined {
  const given = DETAIL_FIELDS.map(field => [field, readDetail(reader, field, form[field])]).filter(
    ([, value]) => value !== undefined,
  );
  return given.length > 0 ? Object.fromEntries(given) : undefined;
}
