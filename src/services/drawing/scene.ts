/** In drawing units, which are dp on a screen 360 dp wide. `y` runs down. */
export type Spot = {x: number; y: number};
export type Box = Spot & {width: number; height: number};

/** A colour by its name in the theme. */
export type Paint =
  | 'text'
  | 'muted'
  | 'accent'
  | 'pass'
  | 'fail'
  | 'caution'
  | 'outline'
  | 'surface'
  | 'page'
  | 'accentTint'
  | 'passTint'
  | 'failTint'
  | 'cautionTint'
  | `level${1 | 2 | 3 | 4 | 5}`;

/** All the shapes of one kind as one SVG path, which draws far faster than a node each. */
export type Layer = {
  id: string;
  path: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  dashed?: boolean;
};

/** One line of text, centred on its spot. */
export type Label = Spot & {
  text: string;
  size: number;
  paint: Paint;
  strong?: boolean;
  /** Lets a label stay as drawn while others come and go. */
  id?: string;
};

/** A finished picture that any SVG writer can draw: the layers in order, then the labels. */
export type Scene = {
  width: number;
  height: number;
  layers: Layer[];
  labels: Label[];
  /** The picture in words, for screen readers. */
  description: string;
  /** Has to be shown with the picture. */
  caption?: string;
};

/** From the middle of a label's digits down to their baseline, in ems. */
export const LABEL_BASELINE = 0.36;
export const DASHES = '4 3';

export function withoutEmpty(layers: Layer[]): Layer[] {
  return layers.filter(layer => layer.path !== '');
}
