import {entryOf, type Signature} from '../calculation/calculation';
import {changesBetween, factsOf, type Change, type Fact} from '../calculation/history';
import {runResultFacts} from './facts';
import {roundedFigure} from './figures';
import type {RunOutcome} from './outcome';
import {runOutcomeOf} from './readRun';
import {isFinished, type Run} from './run';

function comparedFacts(outcome: RunOutcome): Fact[] {
  const ratios = outcome.results.points.flatMap(({isokineticPct}, position) =>
    isokineticPct === undefined
      ? []
      : factsOf({pointRatioPct: roundedFigure('wholePct', isokineticPct)}, {point: position + 1}),
  );
  return [...runResultFacts(outcome), ...ratios];
}

/** Where this version would work out something other than what is stored, from the same entries. */
export function runDifferencesToday(run: Run): Change[] {
  if (!isFinished(run) || run.hasUnappliedEntries) return [];
  const today = runOutcomeOf(run);
  return today ? changesBetween(comparedFacts(run.outcome), comparedFacts(today)) : [];
}

export function recalculated(run: Run, signature: Signature): Run {
  const results = runDifferencesToday(run);
  if (results.length === 0) return run;
  const history = [...run.history, entryOf('recalculated', signature, {results})];
  return {...run, outcome: runOutcomeOf(run), history, updatedAt: signature.at};
}
