import fc from 'fast-check';
import {beforeAfterScene, probeScene, profileLayout, profileScene} from '.';
import {
  anyLayout,
  box,
  flawsOf,
  held,
  label,
  plan,
  round,
  SEEDED,
  shapes,
  texts,
} from './testing/scenes';

const profileOf = (size, points, velocities) =>
  profileScene(
    profileLayout(size, points),
    new Map(velocities.flatMap((each, i) => (each === undefined ? [] : [[i + 1, each]]))),
  );
const figures = scene => texts(scene).filter(text => /^[\d.]+$/.test(text));
const letters = scene => texts(scene).filter(text => /^[A-Z]+$/.test(text));
const marked = scene => scene.labels.filter(({paint}) => paint === 'surface').map(({text}) => text);

describe('the velocity profile', () => {
  test('gives each figure, and names the lowest, the highest and what is not read', () => {
    const scene = profileOf(round(800), plan(round(800), 2, 2), [11.76, undefined, 14.47, 12.49]);
    expect(texts(scene).join('|')).toBe(
      'A|B|11.8|14.5|Lowest, point 1|11.76 m/s|Highest, point 3|14.47 m/s|Not read|12.5|–',
    );
    expect(scene.description).toBe(
      'Velocity profile, 3 of 4 points read. Lowest 11.76 m/s at point 1. Highest 14.47 m/s at point 3.',
    );
  });

  test('colours five equal steps, with the port wall at the bottom', () => {
    const size = box(1000, 2000);
    const scene = profileOf(size, plan(size, 1, 6), [0, 1.9, 2.1, 5, 7, 10]);
    // Each colour also has its swatch in the legend.
    expect([1, 2, 3, 4, 5].map(level => shapes(scene, `level${level}`).length - 1)).toEqual([
      2, 1, 1, 1, 1,
    ]);
    expect(label(scene, '0.0').y).toBeGreaterThan(label(scene, '10.0').y);
  });

  test('marks no extreme in an even flow, or before any reading', () => {
    const points = plan(round(800), 2, 2);
    const even = profileOf(round(800), points, [13, 13, 13, 13]);
    expect(marked(even)).toEqual([]);
    expect(texts(even)).toContain('13.00 m/s at every point read');
    expect(profileOf(round(800), points, []).description).toBe(
      'Velocity profile, 0 of 4 points read.',
    );
  });

  test('has room for every figure of every circle', () => {
    for (const size of [round(100), round(400), round(2500)])
      for (const lines of [1, 2])
        for (let perLine = 2; perLine <= 24; perLine += 2) {
          const velocities = Array.from({length: lines * perLine}, (_, i) => 10 + i);
          const scene = profileOf(size, held(size, lines, perLine), velocities);
          expect(figures(scene).map(Number).sort()).toEqual(velocities);
          expect(flawsOf(scene)).toEqual([]);
        }
  });

  test('always marks both extremes, keeps its size, and lets no text overlap', () => {
    const velocity = fc.option(
      fc.integer({min: 0, max: 990}).map(n => n / 10),
      {nil: undefined},
    );
    fc.assert(
      fc.property(anyLayout, fc.infiniteStream(velocity), ({size, plan}, stream) => {
        const velocities = [...stream.take(plan.points.length)];
        const read = velocities.filter(each => each !== undefined);
        const scene = profileOf(size, plan, velocities);
        const extremes = new Set(read).size > 1 ? [Math.min(...read), Math.max(...read)] : [];
        expect(
          marked(scene)
            .map(Number)
            .sort((a, b) => a - b),
        ).toEqual(extremes);
        expect(flawsOf(scene)).toEqual([]);
        expect(scene.height).toBe(profileOf(size, plan, []).height);
        expect(scene.labels.length).toBeLessThan(150);
      }),
      SEEDED,
    );
  });
});

describe('ports and reach', () => {
  const oneSide = {...round(2400), portLengthMm: 150, probeLengthMm: 2000};
  const bothSides = {...oneSide, portsOnBothSides: true};
  const twenty = held(oneSide, 2, 10);

  test('a 2000 mm probe misses 8 of 20 points from one side, and none from both', () => {
    expect(shapes(probeScene(oneSide, twenty), 'out-of-reach')).toHaveLength(8);
    expect(probeScene(oneSide, twenty).caption).toBe('Squares are out of the probe’s reach.');
    expect(shapes(probeScene(bothSides, twenty), 'out-of-reach')).toHaveLength(0);
  });

  test('letters run round a circle, and the change list draws the opposite ports too', () => {
    expect(letters(probeScene(oneSide, twenty))).toEqual(['A', 'B']);
    const scene = probeScene(bothSides, twenty);
    const [a, b, c, d] = ['A', 'B', 'C', 'D'].map(letter => label(scene, letter));
    expect([a.x === c.x, a.y > c.y, b.y === d.y, b.x < d.x]).toEqual([true, true, true, true]);
    expect(shapes(beforeAfterScene(bothSides, twenty, twenty), 'New-ports')).toHaveLength(4);
  });

  test('with ports on both sides, the probe never passes the middle of the duct', () => {
    fc.assert(
      fc.property(anyLayout, fc.nat(), ({size, plan}, pick) => {
        const scene = probeScene(
          {...size, portsOnBothSides: true},
          plan,
          pick % plan.points.length,
        );
        const [[x1, y1, x2, y2]] = shapes(scene, 'probe');
        const [[, top, , bottom]] = shapes(scene, 'lines');
        const port = 16;
        expect(Math.hypot(x2 - x1, y2 - y1) - port).toBeLessThan(Math.abs(bottom - top) / 2 + 0.3);
      }),
      SEEDED,
    );
  });
});
