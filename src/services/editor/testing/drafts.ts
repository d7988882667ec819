import {calculationSchema, recordOf} from '../../calculation/calculation';
import {draftOf, newDraft} from '../draft';
import {typeInSection} from '../../library/duct';
import {reduceDraft} from '../edits';
import {readDraft} from '../readDraft';
import {stamp} from '../../storage/stamps';

/** Each step takes a draft and gives the next. */
export const after = (draft, ...steps) => steps.flat().reduce((each, step) => step(each), draft);

export const edit =
  (type, more = {}) =>
  draft =>
    reduceDraft(draft, {type, ...more});
export const type = (field, text) =>
  edit('changeSection', {change: section => typeInSection(section, field, text)});
export const points = (total, lines = '2') => edit('typeGrid', {form: {lines, points: total}});
export const accept = [edit('propose'), edit('acceptProposal')];
export const readAt = (position, text) => draft =>
  edit('typeReading', {grid: readDraft(draft).grid, position, quantity: 'deltaPPa', text})(draft);
export const read = (...texts) => texts.map((text, position) => readAt(position, String(text)));
export const readAll = (count, text) => read(...Array(count).fill(text));

/** What storage would hold after Save. */
export function saved(draft, nozzles?) {
  const {inputs} = readDraft(draft, nozzles);
  const record = recordOf(inputs, {at: inputs.createdAt});
  return calculationSchema.parse(JSON.parse(JSON.stringify(record)));
}
export const reopen = draft => draftOf(saved(draft));

export const duct = diameter =>
  after(
    newDraft(stamp()),
    type('upstreamStraightMm', '20000'),
    type('downstreamStraightMm', '20000'),
    type('diameterMm', diameter),
  );

/** The gas of the worked example: 100 Pa is 13.01 m/s, and the ideal nozzle 5.71 mm. */
export const exampleGas = [
  edit('set', {values: {pitot: {name: 'S1', type: 'S', coefficientKp: 0.84}, basis: 'duct'}}),
  ...Object.entries({
    tempC: '150',
    staticHPa: '0',
    baroHPa: '1013',
    moisturePct: '0',
    targetFlowLmin: '20',
  }).map(([field, text]) => edit('typeCondition', {field, text})),
];

export const status = draft => readDraft(draft).assessment.verdict.status;
