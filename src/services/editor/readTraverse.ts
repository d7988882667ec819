import type {Traverse} from '../calculation/traverse';
import type {FormReader} from '../input/form';
import {QUANTITIES, READING_FIELDS, type ReadingQuantity} from '../input/quantities';
import {readNumber, type Problem} from '../input/typedNumber';
import {describeGrid, pointCount} from '../sampling';
import {BLANK_ROW, type RowForm, type TraverseForm} from './draft';
import {readingField, readingLabel} from './readingFields';

type ParsedRow = {row: Traverse['rows'][number]; refused: [ReadingQuantity, Problem][]};

// An edit replaces only the row that it changes, so a keystroke parses one row at most.
const parsedRows = new WeakMap<RowForm, ParsedRow>();

function parseRow(form: RowForm): ParsedRow {
  const parsed: ParsedRow = {row: {turn: form.turn}, refused: []};
  for (const quantity of READING_FIELDS) {
    const {value, problem} = readNumber(form[quantity], QUANTITIES[quantity]);
    parsed.row[quantity] = value;
    if (problem) parsed.refused.push([quantity, problem]);
  }
  parsedRows.set(form, parsed);
  return parsed;
}

export function readTraverse(reader: FormReader, form: TraverseForm, isOwn: boolean): Traverse {
  const whose = isOwn ? '' : ` of the earlier traverse, ${describeGrid(form.shape, form)}`;
  const rows = Array.from({length: pointCount(form)}, (_, position) => {
    const texts = form.rows[position] ?? BLANK_ROW;
    const {row, refused} = parsedRows.get(texts) ?? parseRow(texts);
    for (const [quantity, problem] of refused) {
      const label = readingLabel(quantity, position) + whose;
      reader.refuse(readingField(form, position, quantity), label, problem);
    }
    return row;
  });
  return {...form, rows};
}
