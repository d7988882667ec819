import fc from 'fast-check';
import {boxOf} from './labels';
import {ratioScene} from './ratioScene';

const sceneOf = (ratios, whole?) =>
  ratioScene(
    ratios.map((ratioPct, i) => ({index: i + 1, ratioPct})),
    whole,
  );
const count = (scene, id) =>
  (scene.layers.find(layer => layer.id === id)?.path.match(/M/g) ?? []).length;
const texts = scene => scene.labels.map(label => label.text);

test('each kind of point has a shape of its own, and an outlier its figure', () => {
  const scene = sceneOf([95, 115, 94.96, 400, undefined], 101);
  expect(['within', 'outside', 'off-scale', 'whole'].map(id => count(scene, id))).toEqual([
    2, 1, 1, 1,
  ]);
  expect(texts(scene)).toEqual(expect.arrayContaining(['94.96', '400.0', '95', '115', '1', '5']));
  expect(scene.caption).toBe(
    'Shaded: 95 to 115 %. Diamond: outside it. Arrow: off the scale. Cross: no ratio. Dashed: the whole run.',
  );
  expect(scene.description).toContain('Outside the band: points 3 and 4. No ratio: point 5.');
});

test('one outlier and one blank among 10 000 points both show, in a drawing of bounded size', () => {
  const ratios = Array.from({length: 10_000}, (_, i) => 100 + (i % 7));
  [ratios[4321], ratios[77]] = [90, undefined];
  const scene = sceneOf(ratios);
  expect([count(scene, 'outside'), count(scene, 'no-ratio')]).toEqual([1, 2]);
  expect(scene.caption).toContain('the lowest and highest of 179 points');
  expect(JSON.stringify(scene).length).toBeLessThan(15_000);
});

test('up to 48 points each have a mark, and no labels overlap or leave the picture', () => {
  const ratio = fc.option(fc.double({min: 0, max: 900, noNaN: true}), {nil: undefined});
  const near = fc.double({min: 80, max: 130, noNaN: true});
  const ratios = fc.array(fc.oneof(ratio, near), {minLength: 1, maxLength: 48, size: 'max'});
  const property = fc.property(ratios, all => {
    const scene = sceneOf(all);
    const marks = ['within', 'outside', 'off-scale'].map(id => count(scene, id));
    expect(marks[0] + marks[1] + marks[2] + count(scene, 'no-ratio') / 2).toBe(all.length);
    const boxes = scene.labels.map(boxOf);
    const touch = (a, b) =>
      a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
    expect(boxes.filter((a, i) => boxes.slice(0, i).some(b => touch(a, b)))).toEqual([]);
    expect(
      boxes.filter(
        ({x, y, width, height}) =>
          x < 0 || y < 0 || x + width > scene.width || y + height > scene.height,
      ),
    ).toEqual([]);
  });
  fc.assert(property, {seed: 15259, numRuns: 200});
});

test('an outlier’s figure stays out of the band, however far another stretches the scale', () => {
  const {labels} = sceneOf([100, 92, 100, 300]);
  const heightOf = text => labels.find(label => label.text === text).y;
  expect(heightOf('92.0')).toBeGreaterThan(heightOf('95'));
});
