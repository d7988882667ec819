import fc from 'fast-check';
import {clearOfWall} from '../../en15259';
import {layOut} from '../../sampling';
import {boxOf} from '../labels';

export const SEEDED = {seed: 15259, numRuns: 300};
const run = {upstreamStraightMm: 60000, downstreamStraightMm: 60000};
export const round = diameterMm => ({shape: 'circular', diameterMm, ...run});
export const box = (widthMm, depthMm) => ({shape: 'rectangular', widthMm, depthMm, ...run});
export const plan = (size, lines, pointsPerLine) => layOut(size, {lines, pointsPerLine});
export const held = (size, ...grid) => clearOfWall(size, plan(size, ...grid));

export const texts = scene => scene.labels.map(label => label.text);
export const numbers = scene => texts(scene).filter(text => /^\d/.test(text));
export const label = (scene, text) => scene.labels.find(each => each.text === text);
/** The numbers of each shape in a layer. */
export const shapes = (scene, id) =>
  (scene.layers.find(layer => layer.id === id)?.path.split('M') ?? [])
    .slice(1)
    .map(shape => shape.match(/-?[\d.]+/g).map(Number));
export const spans = (scene, id) => shapes(scene, id).map(([x, , width]) => [x, x + width]);

export function flawsOf(scene) {
  const boxes = scene.labels.map(each => ({...boxOf(each), text: each.text}));
  const meet = (a, b) =>
    a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
  const isOutside = ({x, y, width, height}) =>
    !(x > -0.01 && y > -0.01 && x + width < scene.width + 0.01 && y + height < scene.height + 0.01);
  return [
    ...boxes.filter(isOutside).map(({text}) => `${text} is outside`),
    ...boxes.flatMap((a, i) =>
      boxes.slice(0, i).flatMap(b => (meet(a, b) ? `${a.text} overlaps ${b.text}` : [])),
    ),
    ...scene.labels.filter(({size}) => size < 12).map(({text}) => `${text} is too small`),
    ...scene.layers.filter(({path}) => /NaN|Infinity/.test(path)).map(({id}) => `${id} is broken`),
  ];
}

export const upTo = (max, min = 1) => fc.integer({min, max});
const side = fc.oneof(upTo(500, 50), upTo(10000, 50));
export const anyCircle = side.map(round);
export const anyBox = fc
  .tuple(side, side)
  .filter(([a, b]) => a <= 20 * b && b <= 20 * a)
  .map(sides => box(...sides));
const divisions = fc.oneof(upTo(6), upTo(30));
export const anyLayout = fc
  .tuple(
    fc.oneof(
      fc.tuple(anyCircle, upTo(2), upTo(12)).map(([size, lines, n]) => [size, lines, 2 * n]),
      anyCircle.map(size => [size, 1, 1]),
      fc.tuple(anyBox, divisions, divisions),
    ),
    fc.constantFrom(plan, held),
    fc.boolean(),
  )
  .map(([input, make, portsOnBothSides]) => ({
    size: {...input[0], portsOnBothSides},
    plan: make(...input),
  }));
