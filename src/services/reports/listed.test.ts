import {reportsAndRuns} from './listed';

test('reports and runs are listed by when they began, whatever a report’s time zone', () => {
  const runs = ['07:30', '08:30'].map(id => ({id, createdAt: `2026-05-04T${id}:00.000Z`}));
  const reports = [{id: '08:00', startedAt: '2026-05-04T10:00:00+02:00'}];
  expect(reportsAndRuns(reports, runs).map(({id}) => id)).toEqual(['08:30', '08:00', '07:30']);
});
