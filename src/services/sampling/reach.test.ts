import {accessTo, layOut, outOfReach, portLetter} from '.';
import {clearOfWall} from '../en15259';

const STACK = {shape: 'circular', diameterMm: 2400, portLengthMm: 150};
const plan = clearOfWall(STACK, layOut(STACK, {lines: 2, pointsPerLine: 10}));

test('each of four ports has the same five marks', () => {
  const marks = {};
  for (const point of plan.points) {
    const {port, markMm} = accessTo({...STACK, portsOnBothSides: true}, plan, point);
    (marks[portLetter(port)] ??= []).push(markMm);
  }
  const inwards = [222, 346, 501, 693, 971];
  const outwards = [...inwards].reverse();
  expect(marks).toEqual({A: inwards, B: inwards, C: outwards, D: outwards});
});

test('a 2000 mm probe misses 8 of the 20 from one side, and none from both', () => {
  const section = {...STACK, probeLengthMm: 2000};
  expect(outOfReach(section, plan)).toEqual({
    points: [7, 8, 9, 10, 17, 18, 19, 20],
    neededMm: 2478,
    fromBothSides: {points: [], neededMm: 971},
  });
  expect(outOfReach({...section, portsOnBothSides: true}, plan)).toBeUndefined();
  expect(outOfReach({...STACK, probeLengthMm: 2478}, plan)).toBeUndefined();
});

test('letters go on past Z', () =>
  expect([0, 25, 26, 59].map(portLetter)).toEqual(['A', 'Z', 'AA', 'BH']));
