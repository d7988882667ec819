// The blocks that are not tables of rows: facts, verdicts, notes and drawings.
import type {Content, CustomTableLayout, TableCell} from 'pdfmake/interfaces';
import {colours, tints, type Tone} from '../../drawing/colours';
import type {Block, Drawing, Finding, Row} from '../blocks';
import {sceneSvg} from './sceneSvg';
import {COLUMN_GAP, columnWidths, TYPE} from './style';
import {shown, type BlockOf, type Frame} from './tables';

const FACT_COLUMNS = 3;
/** The letters that fit on two lines of one column. A longer fact takes a row of its own. */
const MOST_LETTERS_IN_COLUMN = 60;
/** Such as a record's id, which is to be copied in one piece. */
const LONG_WORD = /\S{28}/;

const BAR = 3;
const INSET = 8;
/** Points per drawing unit, which brings a label to the size of the text around it. */
const DRAWING_SCALE = 0.7;

/** Status is sign, word and colour together, so that it survives a black-and-white printer. */
const SIGNS: Partial<Record<Tone, string>> = {pass: '✓', fail: '✗', caution: '⚠'};

function factsPanel(rows: Row[], {width, printable}: Frame): Content {
  const facts = rows.map(([label, value, ...rest]) => {
    const isText = typeof value === 'string';
    const text = (isText ? [value] : [value, ...rest]).map(cell => shown(cell)).join(' ');
    const remarks = isText ? rest.map(cell => shown(cell)) : [];
    const small = (words: string): Content => ({...TYPE.small, text: printable(words)});
    return {
      isLong: text.length > MOST_LETTERS_IN_COLUMN || LONG_WORD.test(text),
      stack: [small(shown(label)), {...TYPE.fact, text: printable(text)}, ...remarks.map(small)],
    };
  });
  const blanks: TableCell[] = Array(FACT_COLUMNS).fill('');
  const body: TableCell[][] = [];
  let column = 0;
  for (const {isLong, stack} of facts) {
    if (isLong || column === 0) body.push([...blanks]);
    body.at(-1)?.splice(isLong ? 0 : column, 1, {stack, colSpan: isLong ? FACT_COLUMNS : 1});
    column = isLong ? 0 : (column + 1) % FACT_COLUMNS;
  }
  const layout: CustomTableLayout = {
    defaultBorder: false,
    vLineWidth: () => 0,
    paddingLeft: place => (place === 0 ? 0 : COLUMN_GAP),
    paddingRight: () => 0,
    paddingTop: () => 0,
    paddingBottom: () => 4,
  };
  return {table: {widths: columnWidths(width, Array(FACT_COLUMNS).fill(1)), body}, layout};
}

function headlinesPanel(rows: Row[], {printable}: Frame): Content {
  return rows.map(([label, ...value]) => ({
    marginTop: 12,
    stack: [
      {...TYPE.small, text: printable(shown(label))},
      {...TYPE.headline, text: printable(value.map(cell => shown(cell)).join(' '))},
    ],
  }));
}

/** A tinted strip, with a bar of the tone's ink down its left edge. */
function strip(tone: Tone, width: number, shares: number[], cells: TableCell[]): Content {
  return {
    table: {
      widths: columnWidths(width - BAR - 2 * INSET, shares),
      body: [cells],
      dontBreakRows: true,
    },
    layout: {
      hLineWidth: () => 0,
      vLineWidth: line => (line === 0 ? BAR : 0),
      vLineColor: () => colours[tone],
      fillColor: () => tints[tone],
      paddingLeft: place => (place === 0 ? INSET : COLUMN_GAP),
      paddingRight: place => (place === shares.length - 1 ? INSET : 0),
      paddingTop: () => 5.5,
      paddingBottom: () => 4.5,
    },
    marginBottom: 2,
  };
}

function verdictStrip({subject, word, tone, reasons}: Finding, frame: Frame): Content {
  const {width, printable} = frame;
  const verdict = printable([SIGNS[tone], word].filter(Boolean).join('\u00a0'));
  return strip(
    tone,
    width,
    [9.5, 10.5, 29],
    [
      {text: printable(subject), bold: true, marginTop: 2},
      {...TYPE.verdict, text: verdict, color: colours[tone]},
      {text: printable(reasons.join('\n')), marginTop: 2},
    ],
  );
}

export function notesPanel({voice, texts}: BlockOf<'notes'>, {width, printable}: Frame): Content {
  if (voice === 'caution') return strip('caution', width, [1], [printable(texts.join('\n'))]);
  const type = voice === 'key' ? TYPE.small : TYPE.prose;
  return {stack: texts.map(text => ({...type, text: printable(text), marginBottom: 2}))};
}

function drawingPanel({title, scene}: Drawing, {width, printable}: Frame): Content {
  const picture = scene();
  const labels = picture.labels.map(label => ({...label, text: printable(label.text)}));
  const caption = [title && `${title}.`, picture.caption].filter(Boolean).join(' ');
  return {
    unbreakable: true,
    alignment: 'center',
    stack: [
      {
        svg: sceneSvg({...picture, labels}),
        width: Math.min(width, picture.width * DRAWING_SCALE),
        marginTop: 3,
      },
      {...TYPE.small, text: printable(caption), marginTop: 5},
    ],
  };
}

export function panelOf(block: Block, frame: Frame): Content {
  switch (block.kind) {
    case 'facts':
      return factsPanel(block.rows, frame);
    case 'headlines':
      return headlinesPanel(block.rows, frame);
    case 'verdicts':
      return {stack: block.findings.map(finding => verdictStrip(finding, frame))};
    case 'notes':
      return notesPanel(block, frame);
    case 'drawing':
      return drawingPanel(block, frame);
    default:
      throw new Error(`A block of ${block.kind} is set as a table.`);
  }
}
