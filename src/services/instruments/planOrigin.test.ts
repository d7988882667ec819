import {recordOf} from '../calculation/calculation';
import {after, duct, exampleGas, readAll, saved} from '../editor/testing/drafts';
import {newPlanId, originIn, pointsToSend, sourceOf} from './planOrigin';

const NOZZLES = [{id: 'six', label: '6 mm', diameterMm: 6}];
const kiln = saved(after(duct('800'), exampleGas, readAll(4, 100)), NOZZLES);
const edited = changes => recordOf({...kiln, ...changes}, {at: '2028-03-01T09:30:00.000Z'}, kiln);
const bothSides = edited({section: {...kiln.section, portsOnBothSides: true}});

test('each sending has an id of its own, which leads back to the calculation', () => {
  const [first, second] = [newPlanId(kiln), newPlanId(kiln)];
  expect(first).not.toBe(second);
  expect(originIn(kiln, sourceOf(first))).toEqual({
    state: 'unchanged',
    calculationId: kiln.id,
    name: kiln.name,
  });
});

test.each([
  ['edited', edited({name: 'Kiln B'})],
  ['plan-changed', edited({nozzle: {label: '7 mm', diameterMm: 7}})],
  ['plan-changed', bothSides],
])('a later change is told as %s', (state, later) => {
  expect(originIn(later, sourceOf(newPlanId(kiln)))).toMatchObject({state, name: later.name});
});

test.each(['', 'p', '3f1b6f0e-5c1d-4f6a-9d57-0b9f6c1e2a44'])('“%s” names no calculation', id => {
  expect(sourceOf(id)).toBeUndefined();
});

test('with ports on both sides, a depth is from the point’s own port', () => {
  const sent = calculation => pointsToSend(calculation).map(({port, depthMm}) => [port, depthMm]);
  expect(sent(kiln)).toEqual([117, 683, 117, 683].map(depthMm => [undefined, depthMm]));
  expect(sent(bothSides)).toEqual(['A', 'C', 'B', 'D'].map(port => [port, 117]));
});
