import type {TextStyle} from 'react-native';
import {browserTextScale} from './browserTextScale';

export * from '../../services/drawing/colours';
export * from './textSize';

export const fonts = {regular: 'Inter-Regular', strong: 'Inter-SemiBold'} as const;
export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24} as const;
export const RADIUS = 6;
/** The least size of anything that is tapped, for gloves. */
export const TARGET = 48;

const face = (size: number, line: number, fontFamily: string): TextStyle => ({
  fontFamily,
  fontSize: size * browserTextScale,
  lineHeight: line * browserTextScale,
});

export const faces = {
  heading: face(18, 24, fonts.strong),
  strong: face(16, 22, fonts.strong),
  body: face(16, 22, fonts.regular),
  small: face(14, 20, fonts.regular),
  smallStrong: face(14, 20, fonts.strong),
  figure: {...face(18, 24, fonts.strong), fontVariant: ['tabular-nums']},
  cell: {...face(15, 22, fonts.regular), fontVariant: ['tabular-nums']},
  cellStrong: {...face(15, 22, fonts.strong), fontVariant: ['tabular-nums']},
  display: {...face(26, 32, fonts.strong), fontVariant: ['tabular-nums']},
  hero: {...face(44, 50, fonts.strong), fontVariant: ['tabular-nums']},
} satisfies Record<string, TextStyle>;

export type Face = keyof typeof faces;
