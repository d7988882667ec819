import fc from 'fast-check';
import {dayInWords, readDay} from './typedDay';

test.each([
  '2026-05-04',
  '2026/5/4',
  '4.5.2026',
  '04. 05. 2026',
  ' 4 May 2026 ',
  '4th may, 2026',
  'May 4, 2026',
  '4-May-2026',
])('“%s” is 4 May 2026', text => {
  expect(readDay(text)).toEqual({day: '2026-05-04'});
});

test.each([
  ['13/05/2026', '2026-05-13'],
  ['05/13/2026', '2026-05-13'],
  ['5/5/2026', '2026-05-05'],
  ['29 Feb 2028', '2028-02-29'],
  ['1 Sept. 2026', '2026-09-01'],
  [' ', undefined],
])('“%s” has one meaning', (text, day) => {
  expect(readDay(text)).toEqual({day});
});

test.each([
  ['04/05/2026', ['4 May 2026', '5 April 2026']],
  ['04-05-2026', ['4 May 2026', '5 April 2026']],
  ['4.5.26', ['4 May 2026']],
])('“%s” is asked about', (text, meanings) => {
  const {day, problem} = readDay(text);
  expect(day).toBeUndefined();
  expect(problem.choices.map(choice => choice.text)).toEqual(meanings);
});

test.each([
  ['29.2.2026', 'February 2026 has only 28 days.'],
  ['04/31/2026', 'April 2026 has only 30 days.'],
  ['5.13.2026', 'There is no month 13.'],
  ['2026-05-00', 'There is no day 0.'],
  ['4.5.1026', 'The year must be 1990 to 2099.'],
  ['4 Mai 2026', 'Type a date such as'],
  ['4.5.', 'Type a date such as'],
])('“%s” is refused with its cause', (text, cause) => {
  expect(readDay(text)).toEqual({
    problem: expect.objectContaining({message: expect.stringContaining(cause)}),
  });
});

test('every day reads back from its digits and from its words', () => {
  const dates = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, date => {
      const day = date.toISOString().slice(0, 10);
      for (const text of [day, day.split('-').reverse().join('.'), dayInWords(day)])
        expect(readDay(text)).toEqual({day});
    }),
    {seed: 15259},
  );
});
