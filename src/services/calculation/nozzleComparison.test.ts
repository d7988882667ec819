import {compareNozzles} from './nozzleComparison';

const nozzle = diameterMm => ({id: `n${diameterMm}`, label: `${diameterMm} mm`, diameterMm});
const library = [12, 4, 9, 5, 6, 7, 8, 3, 10].map(nozzle);
const sized = (idealMm, held?) => ({
  kind: 'sized',
  basis: 'duct',
  basisVelocitiesMs: [10, 20, 15],
  idealMm,
  chosen: held && {nozzle: {...held, libraryId: held.id}},
});
const diameters = ({rows}) => rows.map(row => row.nozzle.diameterMm);

test('gives the range of flows and the deviation, and marks the nearest, the chosen and the small', () => {
  const {rows, leftOut} = compareNozzles(library, sized(6.25, nozzle(5)), false);
  expect(diameters({rows})).toEqual([4, 5, 6, 7, 8]);
  expect(leftOut).toBe(4);
  expect(rows[1]).toMatchObject({
    isChosen: true,
    isNearest: false,
    isSmallForDust: true,
    deviationPct: -20,
  });
  expect(rows[2]).toMatchObject({isChosen: false, isNearest: true, isSmallForDust: false});
  // 28.27 mm² at 10 and 20 m/s.
  expect(rows[2].flowRangeLmin.map(each => each.toFixed(2))).toEqual(['16.96', '33.93']);
});

test('a short list keeps its length at either end, and always has the chosen nozzle', () => {
  expect(diameters(compareNozzles(library, sized(1, nozzle(12)), false))).toEqual([
    3, 4, 5, 6, 7, 12,
  ]);
  expect(diameters(compareNozzles(library, sized(40), false))).toEqual([7, 8, 9, 10, 12]);
  expect(compareNozzles(library, sized(6), true).rows).toHaveLength(9);
});

test('a chosen nozzle that the library has since changed is listed beside the changed one', () => {
  const {rows} = compareNozzles([{...nozzle(6), diameterMm: 6.1}], sized(6, nozzle(6)), false);
  expect(rows).toMatchObject([
    {nozzle: {diameterMm: 6}, isChosen: true, isInLibrary: false},
    {nozzle: {diameterMm: 6.1}, isChosen: false, isNearest: true, isInLibrary: true},
  ]);
});
