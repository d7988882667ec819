import Papa from 'papaparse';
import {rounded} from '../calculation/figures';
import {plain, withDecimalComma} from '../text/numbers';
import {partsFor, rowsOf, type Cell, type Part, type Row} from './blocks';

/** What is shared. Each writer builds it anew, since the figures in its sentences follow the writer's form. */
export type Document = () => Part[];

export type CsvForm = 'comma' | 'semicolon';

const BOM = '\ufeff';

const MONTH =
  '(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)';

/** What a spreadsheet would turn into a number, a date, a time or a truth value. None can hold a quote. */
const CONVERTED = [
  /^(?=.*\d)[\d .,:/%()$€£+-]+([et][\d.:+-]+| ?[ap]m)? *$/i,
  new RegExp(`^(?=.*\\d)[\\d ./-]*${MONTH}[\\d ./-]*$`, 'i'),
  /^ *(true|false) *$/i,
];

/** A whole number this short is shown with the very same digits. */
const UNHARMED = /^(0|[1-9]\d{0,10})$/;

const FORMULA_AT_START = /^(?=[\s"]*[=+\-@]|[\t\r])/;

/** Opened with the wrong separator, a file is split inside its quotes too. */
const FORMULA_AFTER_SEPARATOR = /[,;\t\r\n](?=[ "]*=|"*[+\-@])/g;

function textCell(text: string): string {
  // Quotes alone do not stop the conversion. A formula that is only a string does.
  if (!UNHARMED.test(text) && CONVERTED.some(form => form.test(text))) return `="${text}"`;
  return text.replace(FORMULA_AT_START, "'").replace(FORMULA_AFTER_SEPARATOR, "$&'");
}

function plainCell(cell: Cell): string {
  if (typeof cell === 'string') return cell;
  return plain(typeof cell === 'number' ? cell : rounded(cell));
}

function csvCell(cell: Cell, form: CsvForm): string {
  if (typeof cell === 'string') return textCell(cell);
  return form === 'comma' ? plainCell(cell) : plainCell(cell).replace('.', ',');
}

export function toCsv(document: Document, form: CsvForm): string {
  const parts = form === 'comma' ? document() : withDecimalComma(document);
  const rows = partsFor('rows', parts).flatMap(part => [
    [part.title],
    ...part.blocks.flatMap(rowsOf),
    [''],
  ]);
  const cells = rows.map(row => row.map(cell => csvCell(cell, form)));
  // LibreOffice offers to split at commas, semicolons and tabs all at once, which would make two numbers of 13,14.
  const quotes = (cell: string): boolean => /[,;\t=]/.test(cell);
  return BOM + Papa.unparse(cells, {delimiter: form === 'comma' ? ',' : ';', quotes});
}

export function toText(document: Document): string {
  const line = (row: Row): string => row.map(plainCell).filter(Boolean).join(' | ');
  return partsFor('rows', document())
    .map(part => [part.title.toUpperCase(), ...part.blocks.flatMap(rowsOf).map(line)].join('\n'))
    .join('\n\n');
}

export function columnTitle({name, unit}: {name: string; unit?: string}): string {
  return unit ? `${name} (${unit})` : name;
}
