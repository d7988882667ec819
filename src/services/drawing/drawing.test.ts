import fc from 'fast-check';
import {
  beforeAfterScene,
  positionAt,
  positionsOnSpot,
  probeScene,
  sideScene,
  wallBreaches,
} from '.';
import {check, correct, relocation} from '../en15259';
import {spreadApart} from './labels';
import {
  anyBox,
  anyCircle,
  anyLayout,
  box,
  flawsOf,
  held,
  label,
  numbers,
  plan,
  round,
  SEEDED,
  shapes,
  spans,
  texts,
  upTo,
} from './testing/scenes';

test('spread moves crowded things apart evenly, and keeps them between the ends', () => {
  const centres = (...wanted) =>
    spreadApart(
      wanted.map(centre => ({centre, length: 10})),
      0,
      100,
    ).map(({centre}) => centre);
  expect(centres(20, 50, 50)).toEqual([20, 45, 55]);
  expect(centres(0, 1, 99, 100)).toEqual([5, 15, 85, 95]);
});

describe('the probe diagram', () => {
  test('is to scale, with line 1 from the bottom and line 2 from the left', () => {
    const size = round(1200);
    const scene = probeScene(size, plan(size, 2, 4));
    const [left, middle, radius] = shapes(scene, 'wall')[0];
    const depthOf = distance => Math.round((distance / (2 * radius)) * 1200);
    const depths = scene.markers.map(({x, y}, i) =>
      depthOf(i < 4 ? middle + radius - y : x - left),
    );
    expect(depths).toEqual([80, 300, 900, 1120, 80, 300, 900, 1120]);
    expect(scene.caption).toBeUndefined();
  });

  test('numbers every point of every circle', () => {
    for (const size of [round(100), round(400), round(2500)]) {
      for (let perLine = 2; perLine <= 24; perLine += 2) {
        const scene = probeScene(size, held(size, 2, perLine));
        expect(numbers(scene)).toEqual(Array.from({length: 2 * perLine}, (_, i) => String(i + 1)));
        expect(flawsOf(scene)).toEqual([]);
      }
    }
  });

  test('numbers a dense grid at the ends of evenly spaced lines, and at the selected point', () => {
    const size = box(3000, 3000);
    expect(numbers(probeScene(size, plan(size, 30, 30), 444)).join(' ')).toBe(
      '1 30 151 180 301 330 451 480 601 630 751 780 445',
    );
  });

  test('stretches a flat duct, and says so', () => {
    const size = box(5000, 300);
    const scene = probeScene(size, plan(size, 25, 3));
    expect(scene.markers[0].y - scene.markers[1].y).toBeGreaterThan(24);
    expect(scene.caption).toMatch(/^Not to scale/);
  });

  test('marks the points that are too near the wall', () => {
    const size = round(580);
    const {points} = plan(size, 2, 4);
    expect(points.slice(0, 4).map(point => wallBreaches(size, point))).toEqual([
      [{wall: 'near', gapMm: 39, neededMm: 50}],
      [],
      [],
      [{wall: 'far', gapMm: 39, neededMm: 50}],
    ]);
    expect(shapes(probeScene(size, plan(size, 2, 4)), 'too-near')).toHaveLength(4);
    expect(shapes(probeScene(size, held(size, 2, 4)), 'too-near')).toHaveLength(0);
  });

  test('warns exactly when the wall rule fails', () => {
    fc.assert(
      fc.property(anyLayout, ({size, plan}) => {
        const {outcome} = check(size, plan).find(({rule}) => rule === 'wall-distance');
        const warns = plan.points.some(point => wallBreaches(size, point).length > 0);
        expect(warns).toBe(outcome === 'fail');
      }),
      SEEDED,
    );
  });

  test('knows the points that share a spot', () => {
    const twenty = held(round(400), 2, 10);
    expect([0, 2, 19].map(i => positionsOnSpot(twenty, twenty.points[i]))).toEqual([
      [0, 1],
      [2],
      [18, 19],
    ]);
  });

  test('always shows the selected number, and no number overlaps another or the edge', () => {
    fc.assert(
      fc.property(anyLayout, fc.nat(), ({size, plan}, pick) => {
        const selected = pick % plan.points.length;
        const scene = probeScene(size, plan, selected);
        expect(texts(scene)).toContain(String(selected + 1));
        expect(flawsOf(scene)).toEqual([]);
        expect(scene.height).toBeLessThan(plan.pointsPerLine > 20 ? 300 : 270.01);
      }),
      SEEDED,
    );
  });

  test('lets every point be picked by its marker, and by its number', () => {
    fc.assert(
      fc.property(anyLayout, fc.nat(), ({size, plan}, pick) => {
        const scene = probeScene(size, plan);
        const wanted = pick % plan.points.length;
        const taps = positionsOnSpot(plan, plan.points[wanted]).length;
        const picked = [0];
        while (picked.length <= taps) {
          picked.push(positionAt(scene, plan, scene.markers[wanted], picked.at(-1)));
        }
        expect(picked.slice(1)).toContain(wanted);
        const number = scene.labels[pick % numbers(scene).length];
        expect(positionAt(scene, plan, number, 0)).toBe(Number(number.text) - 1);
      }),
      SEEDED,
    );
  });
});

describe('the old plan beside the new', () => {
  const corrected = (size, ...grid) =>
    beforeAfterScene(size, plan(size, ...grid), correct(size, plan(size, ...grid)).plan);

  test('12 → 20 points: two ducts apart, dots that do not touch, and 4 moved', () => {
    const scene = corrected(round(2500), 2, 6);
    expect(texts(scene)).toEqual(['Old: 12 points', 'New: 20 points', 'Moved clear']);
    const [[oldLeft, , radius]] = shapes(scene, 'Old-wall');
    expect(shapes(scene, 'New-wall')[0][0]).toBeGreaterThan(oldLeft + 2 * radius);
    expect(shapes(scene, 'Old-points')).toHaveLength(12);
    const dots = shapes(scene, 'New-points');
    expect(dots).toHaveLength(16);
    expect(dots[0][1] - dots[1][1]).toBeGreaterThan(2 * dots[0][2] + 2);
    expect(scene.description).toContain('New: 20 points on 2 lines, with 4 points moved clear.');
  });

  test.each([
    [round(400), 2, 4, '4 points'],
    [box(180, 600), 2, 4, '2 lines'],
  ])('a wall move alone is marked in both plans: %j', (size, lines, perLine, what) => {
    const {description} = corrected(size, lines, perLine);
    expect(description).toContain(`with ${what} too near the wall. New`);
    expect(description).toContain(`with ${what} moved clear.`);
  });

  test('no label overlaps another or the edge', () => {
    fc.assert(
      fc.property(anyLayout, ({size, plan}) => {
        expect(flawsOf(beforeAfterScene(size, plan, correct(size, plan).plan))).toEqual([]);
      }),
      SEEDED,
    );
  });
});

describe('the side view', () => {
  const viewOf = (size, upstreamStraightMm, downstreamStraightMm, distanceToOutletMm?) => {
    const section = {...size, upstreamStraightMm, downstreamStraightMm, distanceToOutletMm};
    return sideScene(section, relocation(section));
  };
  /** A layer's spans in mm downstream of the ports, to the nearest 50. */
  const spansMm = (scene, id, upstreamMm) => {
    const [[start]] = spans(scene, 'run');
    const ports = spans(scene, 'ports')[0][0] + 4;
    const toMm = x => Math.round((((x - ports) / (ports - start)) * upstreamMm) / 50) * 50 + 0;
    return spans(scene, id).map(span => span.map(toMm));
  };

  // Both ducts have a Dh of 1200 mm: 6000 mm upstream, 2400 mm downstream, 6000 mm to the outlet.
  test.each([
    ['upstream', box(1800, 900), [1500, 3000], [[-5400, -1500]]],
    ['downstream', round(1200), [6000, 1000], [[1000, 2400]]],
    ['past the outlet', round(1200), [7000, 3000, 3000], [[3000, 5000]]],
    ['past an outlet beyond a bend', round(1200), [6000, 2400, 4000], [[4000, 6000]]],
    [
      'on both sides',
      round(1200),
      [2000, 1000],
      [
        [-6000, -2000],
        [1000, 2400],
      ],
    ],
  ])('draws missing duct %s', (_, size, lengths, expected) => {
    expect(spansMm(viewOf(size, ...lengths), 'missing', lengths[0])).toEqual(expected);
  });

  test('shows why 3900 mm of duct makes up a shortfall of 4500 mm', () => {
    const scene = viewOf(box(1800, 900), 1500, 3000);
    expect(texts(scene).join(' ')).toBe(
      '3900 mm missing Ports now then move ports 600 mm Disturbance Disturbance 1500 mm 3000 mm Flow',
    );
    expect(label(scene, 'missing').x).toBeLessThan(label(scene, 'Ports').x);
  });

  test('draws the zone that would pass, on either side of the ports', () => {
    expect(spansMm(viewOf(round(1200), 2400, 8000), 'passing', 2400)).toEqual([[3600, 5600]]);
    const top = viewOf(round(1200), 10000, 3000, 3000);
    expect(spansMm(top, 'passing', 10000)).toEqual([[-4000, -3000]]);
    expect(texts(top)).toContain('Outlet');
  });

  test('keeps every decimal of a length, in smaller text', () => {
    const scene = viewOf(round(9000), 1234.56789012, 31234.56789012);
    expect(texts(scene)).toContain('30\u202f530.86421976 mm');
    expect(flawsOf(scene).filter(flaw => !flaw.endsWith('too small'))).toEqual([]);
  });

  test('no label overlaps another or the edge, whatever the lengths', () => {
    const length = fc.oneof(
      fc.constant(0),
      upTo(20000),
      upTo(1_000_000),
      upTo(99999).map(n => n / 10),
    );
    fc.assert(
      fc.property(
        fc.oneof(anyCircle, anyBox),
        fc.tuple(length, length, fc.option(length, {nil: undefined})),
        (size, [upstreamStraightMm, downstreamStraightMm, distanceToOutletMm]) => {
          const section = {...size, upstreamStraightMm, downstreamStraightMm, distanceToOutletMm};
          const place = relocation(section);
          fc.pre(place !== undefined);
          expect(flawsOf(sideScene(section, place))).toEqual([]);
        },
      ),
      {...SEEDED, numRuns: 1000},
    );
  });
});
