import type {CustomTableLayout, Style} from 'pdfmake/interfaces';
import {colours} from '../../drawing/colours';

// Lengths are in points, of which A4 has 595 × 842.

export const FONT = 'Inter';

/** The left margin leaves room for a hole punch. */
export const MARGIN = {left: 62, top: 76, right: 48, bottom: 62};
export const TEXT_WIDTH = 595.28 - MARGIN.left - MARGIN.right;
export const GUTTER = 28;

/** Between the columns of a table. */
export const COLUMN_GAP = 8;
export const BLOCK_GAP = 7;
export const PART_GAP = 13;

export const TYPE = {
  body: {font: FONT, fontSize: 8.5, lineHeight: 1.1, color: colours.text},
  title: {fontSize: 20, bold: true, lineHeight: 1},
  /** For a title that would take more than two lines. */
  longTitle: {fontSize: 14, bold: true, lineHeight: 1},
  heading: {fontSize: 11, bold: true, color: colours.accent},
  headline: {fontSize: 22, bold: true, lineHeight: 1},
  verdict: {fontSize: 11, bold: true, lineHeight: 1},
  fact: {fontSize: 9.5},
  prose: {fontSize: 9, lineHeight: 1.2},
  small: {fontSize: 7.5, color: colours.muted},
} satisfies Record<string, Style>;

/** Hairlines between rows and none between columns. `headerRows` of the first rows end in a firmer line. */
export function ruled(headerRows: number, padding = 2): CustomTableLayout {
  return {
    vLineWidth: () => 0,
    hLineWidth: line => (line < headerRows ? 0 : line === headerRows ? 0.7 : 0.4),
    hLineColor: line => (line === headerRows ? colours.outline : colours.rule),
    paddingLeft: column => (column === 0 ? 0 : COLUMN_GAP),
    paddingRight: () => 0,
    paddingTop: () => padding,
    paddingBottom: () => padding - 1,
  };
}

/** Fixed widths, since the library breaks a word that is too long only in a column of fixed width. */
export function columnWidths(width: number, shares: readonly number[]): number[] {
  const room = width - COLUMN_GAP * (shares.length - 1);
  const total = shares.reduce((sum, share) => sum + share, 0);
  return shares.map(share => (room * share) / total);
}
