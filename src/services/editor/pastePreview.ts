import {QUANTITIES, READING_FIELDS, type ReadingQuantity} from '../input/quantities';
import {shownOf} from '../input/shownNumber';
import {readNumber} from '../input/typedNumber';
import type {UnitId} from '../input/units';
import {counted, numbered} from '../text/words';
import {BLANK_ROW, type RowForm} from './draft';
import type {ReadingTexts} from './traverseEdits';

export type PastePreview = {
  summary: string;
  /** What deserves a second look. */
  note?: string;
  columns: {name: string; unit?: string}[];
  /** A replaced reading shows as old → new. */
  rows: string[][];
};

export function previewOfPaste(
  texts: ReadingTexts,
  old: readonly RowForm[] | undefined,
  deltaPUnit: UnitId,
  leftOut: readonly string[] = [],
): PastePreview {
  const points = [...texts].sort(([a], [b]) => a - b);
  const ids = READING_FIELDS.filter(id => points.some(([, row]) => row[id] !== undefined));
  const unitOf = (id: ReadingQuantity): UnitId =>
    id === 'deltaPPa' ? deltaPUnit : QUANTITIES[id].unit;
  const shown = (id: ReadingQuantity, text = ''): string =>
    shownOf(text, QUANTITIES[id], unitOf(id)).text.trim();
  const changes = points.map(([position, row]) => ({
    number: position + 1,
    isUnclear: ids.some(id => readNumber(row[id] ?? '', QUANTITIES[id]).problem),
    cells: ids.map(id => {
      const [from, to] = [shown(id, (old?.[position] ?? BLANK_ROW)[id]), shown(id, row[id])];
      const replaces = from !== '' && to !== '' && from !== to;
      return {replaces, text: replaces ? `${from} → ${to}` : to || from || '–'};
    }),
  }));
  const replaced = changes.flatMap(({cells}) => cells).filter(cell => cell.replaces).length;
  const unclear = changes.filter(each => each.isUnclear).map(each => each.number);
  const notes = [
    leftOut.length > 0 && `Left out: ${leftOut.map(line => `“${line}”`).join(', ')}.`,
    unclear.length > 0 && `After Fill, a question waits at ${numbered('point', unclear)}.`,
  ];
  return {
    summary: `Fills ${counted(points.length, 'point')}${replaced > 0 ? `, and replaces ${counted(replaced, 'reading')}` : ''}.`,
    note: notes.filter(Boolean).join(' ') || undefined,
    columns: [{name: 'Point'}, ...ids.map(id => ({name: QUANTITIES[id].label, unit: unitOf(id)}))],
    rows: changes.map(({number, cells}) => [String(number), ...cells.map(cell => cell.text)]),
  };
}
