import {calculationSchema} from './calculation';
import {draftOf, newDraft} from './draft';
import {typeInSection} from './duct';
import {settled, withGridForm, withProposalAccepted, withReading, withSection} from './edits';
import {readDraft} from './readDraft';
import {stamp} from './stamps';

const type = (draft, field, text) => withSection(draft, typeInSection(draft.section, field, text));
function duct(diameter, points) {
  const run = type(
    type(newDraft(stamp()), 'upstreamStraightMm', '20000'),
    'downstreamStraightMm',
    '20000',
  );
  return withGridForm(type(run, 'diameterMm', diameter), {lines: '2', points});
}
const accept = draft => withProposalAccepted({...draft, proposing: true});
const status = draft => readDraft(draft).assessment.verdict.status;
const read = (draft, ...texts) =>
  texts.reduce((d, text, i) => withReading(d, readDraft(d).grid, i, text), draft);

test('a passing value costs no correction; settling on another size drops it', () => {
  const corrected = accept(duct('1200', '4'));
  expect(status(type(type(corrected, 'diameterMm', '120'), 'diameterMm', '1200'))).toBe(
    'corrected',
  );
  expect(status(type(settled(type(corrected, 'diameterMm', '1250')), 'diameterMm', '1200'))).toBe(
    'compliant',
  );
});

test('an earlier traverse fails until the new one is complete', () => {
  const corrected = accept(read(duct('1200', '4'), '100', '100', '100', '0'));
  expect(status(read(corrected, ...Array(7).fill('90')))).toBe('noncompliant');
  expect(status(read(corrected, ...Array(8).fill('90')))).toBe('corrected');
});

test('a 20-point calculation reopens unchanged, and 800 fit in 1.9 MB', () => {
  const {calculation} = readDraft(read(accept(duct('2500', '12')), ...Array(20).fill('123.4560')));
  const text = JSON.stringify({...calculation, updatedAt: calculation.createdAt});
  expect(readDraft(draftOf(calculationSchema.parse(JSON.parse(text)))).calculation).toEqual(
    calculation,
  );
  expect(Buffer.byteLength(text) * 800).toBeLessThan(1_900_000);
});
