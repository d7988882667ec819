import {isSameSection, readSection, sectionForm, sectionSchema, typeInSection} from './duct';
import {FormReader} from '../input/form';

const SECTION = {
  shape: 'circular',
  diameterMm: 800,
  upstreamStraightMm: 8000,
  downstreamStraightMm: 8000,
};
const read = form => {
  const reader = new FormReader();
  return reader.result(readSection(reader, form));
};
const withOutlet = (text, form = sectionForm(SECTION)) =>
  typeInSection(form, 'distanceToOutletMm', text);

test.each(['8000', '9000', ''])('an outlet of %j behind 8000 mm of straight run is taken', text =>
  expect(read(withOutlet(text)).problems.size).toBe(0),
);

test.each([
  ['60', [60000, 60]],
  ['60 mm', [60000, 60]],
  ['7999', [7999]],
  ['0', [0]],
])('an outlet of %j is questioned, and each answer lasts', (text, distances) => {
  const {value, problems} = read(withOutlet(text));
  expect(value).toBeUndefined();
  const answered = problems
    .get('distanceToOutletMm')
    .choices.map(choice => typeInSection(withOutlet(choice.text), 'diameterMm', '900'));
  expect(answered.map(form => read(form).value.distanceToOutletMm)).toEqual(distances);
});

test('lengthening the run past a stored outlet is questioned', () => {
  const stored = sectionForm({...SECTION, distanceToOutletMm: 8000});
  const {problems} = read(typeInSection(stored, 'downstreamStraightMm', '9000'));
  expect([...problems.keys()]).toEqual(['distanceToOutletMm']);
});

test('a stored section is never questioned', () => {
  const stored = sectionSchema.parse({
    ...SECTION,
    upstreamStraightMm: 6,
    distanceToOutletMm: 20,
    portLengthMm: 0.15,
  });
  expect(read(sectionForm(stored)).value).toEqual(stored);
});

test('ports on both sides make another section, and unticked is the same as never ticked', () => {
  expect(isSameSection(SECTION, {...SECTION, portsOnBothSides: true})).toBe(false);
  expect(isSameSection(SECTION, {...SECTION, portsOnBothSides: false})).toBe(true);
});
