import {draftForNewVisit, draftOfExactCopy} from './copies';
import {draftSchema} from './draft';
import {readDraft} from './readDraft';
import {after, duct, edit, reopen, saved} from './testing/drafts';

const detail = (field, text) => edit('typeDetail', {field, text});
const JOB = {client: 'Northern Cement', site: 'Works 2', jobNumber: 'J-17'};
const DETAILS = {
  ...JOB,
  measuredOn: '2026-05-04',
  operator: 'Day shift',
  notes: 'Rain.\nPort 2 stiff.',
};
const typed = after(
  duct('800'),
  Object.entries({...DETAILS, measuredOn: '4.5.2026'}).map(([field, text]) =>
    detail(field, ` ${text} `),
  ),
);

test('details are saved trimmed, and survive an edit and an exact copy', () => {
  for (const draft of [typed, reopen(typed), draftOfExactCopy(saved(typed))])
    expect(saved(draft).details).toEqual(DETAILS);
  expect(saved(duct('800')).details).toBeUndefined();
});

test('a new visit keeps the job, drops the date and the notes, and takes today’s operator', () => {
  expect(saved(draftForNewVisit(saved(typed), [], 'Night shift')).details).toEqual({
    ...JOB,
    operator: 'Night shift',
  });
  expect(saved(draftForNewVisit(saved(typed), [])).details).toEqual(JOB);
});

test.each([
  ['measuredOn', '31.4.2026'],
  ['client', 'x'.repeat(121)],
  ['notes', 'x'.repeat(2001)],
])('a refused %s blocks Save and leaves the verdict', (field, text) => {
  const {inputs, problems, assessment} = readDraft(after(typed, detail(field, text)));
  expect(inputs).toBeUndefined();
  expect([...problems.keys()]).toEqual([field]);
  expect(assessment.verdict.status).toBe('compliant');
});

test('a draft stored without details or a step opens blank on Section', () => {
  const draft = draftSchema.parse({...typed, details: undefined, step: undefined});
  expect(draft).toEqual({...typed, details: duct('800').details, step: 'section'});
});
