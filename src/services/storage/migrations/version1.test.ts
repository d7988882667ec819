import {assess} from '../../calculation/assessment';
import {readDraft} from '../../editor/readDraft';
import {memoryDevice} from '../../testing/device';
import {allRecords} from '../../testing/storedData';
import {openDatabase} from '../../database';
import fixture from '../testing/format-1.json';

async function open(key, item) {
  const values = {[key]: JSON.stringify({version: 1, items: [item]})};
  const collection = (await openDatabase(memoryDevice({values})))[key];
  return (collection.items ?? (await allRecords(collection)))[0];
}

const [editor] = fixture.values.editor.items;
const [stack] = fixture.values.calculations.items;
const RUN = {upstreamStraightMm: '20000', downstreamStraightMm: '20000'};

test.each([
  ['Ø 1,200 mm', 'circular', {diameterMm: '1200'}, [2, 2], [2, 4], '8'],
  ['2,500.5 × 1,000 mm', 'rectangular', {widthMm: '2500.5', depthMm: '1000'}, [3, 3], [4, 3], '3'],
])(
  'a draft keeps the correction accepted for “%s”',
  async (size, shape, sides, from, to, points) => {
    const grid = ([lines, pointsPerLine]) => ({lines, pointsPerLine});
    const draft = {
      ...editor.draft,
      section: {shape, texts: {...editor.draft.section.texts, ...RUN, ...sides}},
      grids: {[shape]: {lines: String(to[0]), points}},
      accepted: {size, from: grid(from), to: grid(to)},
      traverses: [{...grid(from), shape, texts: ['100', '', '9,5']}],
    };
    const {assessment} = readDraft((await open('editor', {...editor, draft})).draft);
    expect(assessment.corrections).toMatchObject([{rule: 'point-count'}]);
    expect(assessment.earlier[0].rows.slice(0, 3).map(row => row.deltaPPa)).toEqual([
      100,
      undefined,
      9.5,
    ]);
  },
);

test('a draft without one of today’s fields opens with it blank', async () => {
  const {moisturePct, ...conditions} = editor.draft.conditions;
  const opened = await open('editor', {...editor, draft: {...editor.draft, conditions}});
  expect(opened.draft.conditions).toMatchObject({moisturePct, molarMass: '28.96'});
});

test.each([
  ['Calculation 6 Jan 2027, 10:39', undefined],
  ['Calculation 6 Jan 2027, 10:39 (copy)', undefined],
  ['Boiler 2 (copy) (copy)', 'Boiler 2'],
])('“%s” keeps its name, and gives the section the name %s', async (name, givenName) => {
  const opened = await open('calculations', {...stack, name});
  expect([opened.name, opened.givenName]).toEqual([name, givenName]);
});

test('points that were laid out by the formula stay where they were', async () => {
  const opened = await open('calculations', {...stack, suggested: false});
  expect(assess(opened).plan.points[0].depthMm).toBe(64);
});
