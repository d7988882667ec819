import {DASHES, LABEL_BASELINE, type Label, type Layer, type Scene} from '../../drawing';
import {colours} from '../../drawing/colours';
import {FONT} from './style';

function element(name: string, values: Record<string, string | number | undefined>): string {
  const attributes = Object.entries(values).flatMap(([key, value]) =>
    value === undefined ? [] : `${key}="${value}"`,
  );
  return `<${name} ${attributes.join(' ')}>`;
}

function pathOf({path, fill, stroke, strokeWidth, dashed}: Layer): string {
  return `${element('path', {
    d: path,
    fill: fill ? colours[fill] : 'none',
    stroke: stroke && colours[stroke],
    'stroke-width': strokeWidth,
    'stroke-dasharray': dashed ? DASHES : undefined,
  })}</path>`;
}

function textOf({x, y, text, size, paint, strong}: Label): string {
  return `${element('text', {
    x,
    y: y + size * LABEL_BASELINE,
    'text-anchor': 'middle',
    'font-family': FONT,
    'font-size': size,
    'font-weight': strong ? 'bold' : undefined,
    fill: colours[paint],
  })}${text.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</text>`;
}

/** The picture that the screen shows, without its caption. */
export function sceneSvg({width, height, layers, labels}: Scene): string {
  const root = element('svg', {width, height, viewBox: `0 0 ${width} ${height}`});
  return [root, ...layers.map(pathOf), ...labels.map(textOf), '</svg>'].join('');
}
