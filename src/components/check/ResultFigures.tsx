import type {ReactElement} from 'react';
import {
  cautionsOf,
  describeFigure,
  describeRange,
  figuresOf,
  type Figure as Result,
} from '../../services/calculation/figures';
import type {Results} from '../../services/calculation/results';
import {Figure} from '../base/Figure';
import {Notice} from '../base/Notice';

export function Cautions({results}: {results: Results}): ReactElement[] {
  return cautionsOf(results).map(caution => <Notice key={caution} tone="caution" text={caution} />);
}

/** The flow to set is what the technician acts on, so it is the biggest. */
export function Figures({figures}: {figures: readonly Result[]}): ReactElement[] {
  return figures.map(each => (
    <Figure
      key={each.id}
      label={each.label}
      value={describeFigure(each)}
      note={describeRange(each)}
      large={each.id === 'flowToSetLmin'}
    />
  ));
}

export function ResultFigures({results}: {results: Results}): ReactElement {
  return (
    <>
      <Cautions results={results} />
      <Figures figures={figuresOf(results)} />
    </>
  );
}
