import {describeNozzle} from './items';
import {distinctLabels, indexByName} from './search';

const nameOf = item => item.name;
const pitot = (name, more?) => ({
  name,
  type: 'S',
  coefficientKp: 0.84,
  createdAt: '2026-01-01',
  ...more,
});

test.each([
  ['orsted', ['Ørsted 2', 'Ørsted 10']],
  ['10 ØRS', ['Ørsted 10']],
  ['lodz', ['Łódź']],
  ['strasse', ['Straße']],
  ['px-77', ['Łódź']],
  ['type', []],
])('a search for %j', (query, names) => {
  const items = [
    pitot('Ørsted 10'),
    pitot('Straße'),
    pitot('Łódź', {serial: 'PX-771'}),
    pitot('Ørsted 2'),
  ];
  expect(indexByName(items, nameOf)(query).map(nameOf)).toEqual(names);
});

test('nozzles sort by size, and are found with either decimal mark', () => {
  const nozzles = [10, 7.5, 7.25, 7].map(diameterMm => ({diameterMm, label: `${diameterMm} mm`}));
  const sizes = query => indexByName(nozzles, describeNozzle)(query).map(each => each.diameterMm);
  expect([sizes(''), sizes('7,5'), sizes('7.5')]).toEqual([[7, 7.25, 7.5, 10], [7.5], [7.5]]);
});

test('namesakes are labelled by what differs, or else numbered by age', () => {
  const items = [
    pitot('A'),
    pitot('B', {serial: '1'}),
    pitot('B', {serial: '2'}),
    pitot('C', {createdAt: '2026-02-01', id: 'newer'}),
    pitot('C'),
  ];
  const labelled = distinctLabels(items, nameOf);
  expect(labelled.map(each => each.label)).toEqual([
    'A',
    'B · serial 1',
    'B · serial 2',
    'C',
    'C · no. 2',
  ]);
  expect(labelled[4].item.id).toBe('newer');
});

test('ducts of one name are told apart by size', () => {
  const run = {shape: 'circular', upstreamStraightMm: 8000, downstreamStraightMm: 8000};
  const ducts = [800, 1200].map(diameterMm => ({name: 'Kiln', section: {...run, diameterMm}}));
  expect(distinctLabels(ducts, nameOf).map(each => each.label)).toEqual([
    'Kiln · Ø 800 mm',
    'Kiln · Ø 1200 mm',
  ]);
});
