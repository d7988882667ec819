import fc from 'fast-check';
import {draftForNewVisit, draftOfExactCopy} from './copies';
import {draftSchema} from './draft';
import {readDraft} from './readDraft';
import {readPaste} from './readPaste';
import {after, duct, edit, points, readAt, reopen, saved, type} from './testing/drafts';

const keyOf = ({lines, pointsPerLine}) => `${lines}x${pointsPerLine}`;
const isSavable = draft => readDraft(draft).inputs !== undefined;

/** What the user has typed, kept apart from the app: for each grid, each point's value and time. */
class Notebook {
  sets = new Map();
  clock = 0;

  setOn(grid) {
    const set = this.sets.get(keyOf(grid)) ?? {grid, readings: new Map(), temperatures: new Map()};
    this.sets.set(keyOf(grid), set);
    return set;
  }

  /** The same Δp over again is no new measurement. */
  write(grid, position, value) {
    const {readings} = this.setOn(grid);
    if (readings.get(position)?.value !== value)
      readings.set(position, {value, time: ++this.clock});
  }

  get values() {
    return Object.fromEntries(
      [...this.sets].map(([key, {grid, readings, temperatures}]) => [
        key,
        Array.from({length: grid.lines * grid.pointsPerLine}, (_, i) => [
          readings.get(i)?.value,
          temperatures.get(i),
        ]),
      ]),
    );
  }

  /** A zero fails both Δp rules. The other values that are typed fail neither. */
  hasStandingFailure(own, diameterMm) {
    const count = ({grid}) => grid.lines * grid.pointsPerLine;
    const least = {120: 1, 400: 4, 800: 4, 1200: 8, 1250: 8, 2500: 20}[diameterMm];
    const times = set => [...set.readings.values()].map(({time}) => time);
    const isRedone = set =>
      [...this.sets.values()].some(
        other =>
          other.readings.size === count(other) &&
          count(other) >= Math.min(count(set), least) &&
          Math.min(...times(other)) > Math.max(...times(set)),
      );
    return [...this.sets].some(
      ([key, set]) =>
        [...set.readings.values()].some(({value}) => value === 0) &&
        (key === keyOf(own) || !isRedone(set)),
    );
  }
}

function typeAt(positionsOf, value) {
  return (draft, notebook) => {
    const {grid} = readDraft(draft);
    if (!grid) return draft;
    const positions = positionsOf(grid.lines * grid.pointsPerLine);
    positions.forEach(position => notebook.write(grid, position, value));
    return after(
      draft,
      positions.map(position => readAt(position, String(value))),
    );
  };
}

function typeTemperatures(positionsOf, value) {
  return (draft, notebook) => {
    const {grid} = readDraft(draft);
    if (!grid) return draft;
    const steps = positionsOf(grid.lines * grid.pointsPerLine).map(position => {
      notebook.setOn(grid).temperatures.set(position, value);
      return edit('typeReading', {grid, position, quantity: 'pointTempC', text: String(value)});
    });
    return after(draft, steps);
  };
}

/** Pastes a sheet that runs from one point to the last. */
function pasteFrom(place, deltaPPa, tempC) {
  return (draft, notebook) => {
    const {grid} = readDraft(draft);
    if (!grid) return draft;
    const count = grid.lines * grid.pointsPerLine;
    const position = place % count;
    const lines = [...Array(count).keys()].slice(position).map(each => {
      notebook.write(grid, each, deltaPPa);
      notebook.setOn(grid).temperatures.set(each, tempC);
      return `${each + 1}\t${deltaPPa}\t${tempC}`;
    });
    const target = {position, count, quantity: 'deltaPPa', deltaPUnit: 'Pa'};
    const {texts} = readPaste(['Point\tΔp\tTemp', ...lines].join('\n'), target);
    return edit('fillReadings', {grid, texts})(draft);
  };
}

function onEarlier(place, step) {
  return (draft, notebook) => {
    const {grid} = [...notebook.sets.values()][place % notebook.sets.size] ?? {};
    return grid ? step(grid, notebook)(draft) : draft;
  };
}

const whenSavable = step => (draft, notebook) => (isSavable(draft) ? step(draft, notebook) : draft);

const named = (name, step) => ({step, [fc.toStringMethod]: () => name});

const action = fc.oneof(
  fc
    .constantFrom('', '120', '400', '800', '1200', '1250', '2500')
    .map(text => named(`Ø ${text}`, type('diameterMm', text))),
  fc
    .constantFrom('', '1', '2', '4', '8', '12', '20')
    .map(text => named(`${text} points`, points(text))),
  fc.tuple(fc.nat(47), fc.constantFrom(0, 60, 100)).map(([place, value]) =>
    named(
      `${value} Pa at ${place}`,
      typeAt(count => [place % count], value),
    ),
  ),
  fc.nat(47).map(place =>
    named(
      `150 °C at ${place}`,
      typeTemperatures(count => [place % count], 150),
    ),
  ),
  fc.constant(
    named(
      'every temperature',
      typeTemperatures(count => [...Array(count).keys()], 160),
    ),
  ),
  fc
    .tuple(fc.constantFrom(0, 3), fc.constantFrom(0, 90), fc.constantFrom(140, 170))
    .map(values => named(`paste ${values}`, pasteFrom(...values))),
  fc.constant(
    named(
      'a whole traverse',
      typeAt(count => [...Array(count).keys()], 90),
    ),
  ),
  fc
    .constantFrom(
      'propose',
      'acceptProposal',
      'discardProposal',
      'undoCorrection',
      'followSuggestion',
    )
    .map(name => named(name, edit(name))),
  fc.constant(
    named('correct and accept', draft => after(draft, edit('propose'), edit('acceptProposal'))),
  ),
  fc.nat(9).map(place =>
    named(
      `back to ${place}`,
      onEarlier(place, grid => edit('returnToGrid', {grid})),
    ),
  ),
  fc.constantFrom(
    named('save and reopen', whenSavable(reopen)),
    named(
      'exact copy',
      whenSavable(draft => draftOfExactCopy(saved(draft))),
    ),
    named('restart', draft => draftSchema.parse(JSON.parse(JSON.stringify(draft)))),
    named(
      'confirmed delete',
      onEarlier(0, (grid, notebook) => {
        notebook.sets.delete(keyOf(grid));
        return edit('deleteTraverse', {grid});
      }),
    ),
    named(
      'new visit',
      whenSavable((draft, notebook) => {
        notebook.sets.clear();
        return draftForNewVisit(saved(draft), []);
      }),
    ),
  ),
);

test('no reading is lost unasked, and a failure counts until it is redone or deleted', () => {
  let failuresSeen = 0;
  fc.assert(
    fc.property(fc.array(action, {minLength: 10, maxLength: 40}), actions => {
      const notebook = new Notebook();
      let draft = duct('1200');
      for (const {step} of actions) {
        draft = step(draft, notebook);
        const {inputs: calculation, assessment} = readDraft(draft);
        if (!calculation) continue;
        const kept = calculation.traverses.map(each => [
          keyOf(each),
          each.rows.map(row => [row.deltaPPa, row.pointTempC]),
        ]);
        expect(Object.fromEntries(kept)).toEqual(notebook.values);
        const fails = notebook.hasStandingFailure(calculation.grid, calculation.section.diameterMm);
        expect(assessment.verdict.failed.includes('min-pressure')).toBe(fails);
        if (fails) expect(assessment.verdict.status).toBe('noncompliant');
        failuresSeen += Number(fails);
      }
    }),
    {seed: 15259, numRuns: 300},
  );
  expect(failuresSeen).toBeGreaterThan(100);
});
