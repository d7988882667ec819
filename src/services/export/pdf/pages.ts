// The chapters, and what stands at the head and the foot of each of their pages.
import type {Content, ContentSection, TDocumentDefinitions} from 'pdfmake/interfaces';
import {APP_VERSION} from '../../calculation/version';
import {colours} from '../../drawing/colours';
import type {Chapter, Part} from '../blocks';
import {flowOf} from './flow';
import {Letters} from './letters';
import {notesPanel} from './panels';
import {GUTTER, MARGIN, TEXT_WIDTH, TYPE} from './style';
import type {Frame} from './tables';

const APP_NAME = 'Isokinetic Sampling Calculator';

const MOST_LETTERS_IN_LARGE_TITLE = 80;
/** Past this, the laboratory's name is set smaller, to fit the head of the page. */
const MOST_LETTERS_IN_LARGE_NAME = 64;
const NAME_WIDTH = 240;
const PAGE_NUMBER_WIDTH = 70;

function chaptersOf(parts: Part[]): (Chapter & {parts: Part[]})[] {
  const chapters: (Chapter & {parts: Part[]})[] = [];
  for (const part of parts) {
    if (part.opens) chapters.push({...part.opens, parts: []});
    chapters.at(-1)?.parts.push(part);
  }
  return chapters;
}

function headerOf({label, marks}: Chapter, laboratory: string): Content {
  const isLong = laboratory.length > MOST_LETTERS_IN_LARGE_NAME;
  const marked = {
    text: marks.length > 0 ? `⚠ ${marks.join(' · ')}` : '',
    fontSize: 9,
    bold: true,
    color: colours.caution,
    background: colours.cautionTint,
  };
  return {
    margin: [MARGIN.left, 26, MARGIN.right, 0],
    lineHeight: 1,
    columnGap: GUTTER / 2,
    columns: [
      {
        width: NAME_WIDTH,
        text: laboratory,
        bold: true,
        fontSize: isLong ? 7.5 : 10.5,
        color: colours.accent,
      },
      {
        width: TEXT_WIDTH - NAME_WIDTH - GUTTER / 2,
        alignment: 'right',
        stack: [{text: label, color: colours.muted, margin: [0, 1.5, 0, 2]}, marked],
      },
    ],
  };
}

function footerOf({record, version}: Chapter, page: number, pages: number): Content {
  const printedBy = version === APP_VERSION ? '' : `, printed by ${APP_VERSION}`;
  return {
    ...TYPE.small,
    fontSize: 7,
    margin: [MARGIN.left, 20, MARGIN.right, 0],
    columns: [
      {
        width: TEXT_WIDTH - PAGE_NUMBER_WIDTH,
        text: `Record ${record} · ${APP_NAME} ${version}${printedBy}`,
      },
      {width: PAGE_NUMBER_WIDTH, text: `Page ${page} of ${pages}`, alignment: 'right'},
    ],
  };
}

function titleOf({title, label}: Chapter): Content {
  return {
    ...(title.length > MOST_LETTERS_IN_LARGE_TITLE ? TYPE.longTitle : TYPE.title),
    text: title,
    outline: true,
    outlineText: label,
    marginBottom: 12,
  };
}

export function definitionOf(parts: Part[], laboratory?: string): TDocumentDefinitions {
  const letters = new Letters();
  const {printable} = letters;
  const frame: Frame = {width: TEXT_WIDTH, printable};
  const name = printable(laboratory ?? '');
  const chapters = chaptersOf(parts).map(({parts: own, title, record, ...rest}) => ({
    chapter: {...rest, title: printable(title), record: printable(record)},
    content: flowOf(own, frame),
  }));
  // Only now has every text been seen.
  const {note} = letters;
  const warning = note && notesPanel({kind: 'notes', voice: 'caution', texts: [note]}, frame);
  const sections = chapters.map(({chapter, content}, place): ContentSection => ({
    header: () => headerOf(chapter, name),
    footer: (page, pages) => footerOf(chapter, page, pages),
    section: [
      titleOf(chapter),
      ...(warning && place === 0 ? [{stack: [warning], marginBottom: 8}] : []),
      ...content,
    ],
  }));
  return {
    pageSize: 'A4',
    pageMargins: [MARGIN.left, MARGIN.top, MARGIN.right, MARGIN.bottom],
    defaultStyle: TYPE.body,
    language: 'en-GB',
    displayTitle: true,
    info: {title: parts[0]?.opens?.title, author: laboratory ?? '', creator: APP_NAME},
    content: sections,
  };
}
