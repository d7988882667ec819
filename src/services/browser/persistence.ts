import type {Calculations} from '../calculation/store';
import type {Browser} from '../platform/types';

type List = {items: readonly unknown[]; state: {subscribe(listener: () => void): () => void}};
type Work = {calculations: Calculations} & Record<'reports' | 'ducts' | 'pitots' | 'nozzles', List>;

/** Asks once per launch, and not on an empty app, since some browsers put the question to the user. */
export function persistOnceThereIsWork(
  browser: Pick<Browser, 'askToPersist'>,
  {calculations, reports, ducts, pitots, nozzles}: Work,
): void {
  const lists = [reports, ducts, pitots, nozzles];
  const stops = [calculations, ...lists].map(({state}) => state.subscribe(askIfThereIsWork));
  function askIfThereIsWork(): void {
    if (calculations.summaries.length === 0 && lists.every(({items}) => items.length === 0)) return;
    stops.forEach(stop => stop());
    browser.askToPersist();
  }
  askIfThereIsWork();
}
