import type {ReactElement} from 'react';
import {cautionsOf, figuresOf} from '../../services/calculation/figures';
import type {Results} from '../../services/calculation/results';
import {figure} from '../../services/text/numbers';
import {Figure} from '../base/Figure';
import {Notice} from '../base/Notice';

export function Cautions({results}: {results: Results}): ReactElement[] {
  return cautionsOf(results).map(caution => <Notice key={caution} tone="caution" text={caution} />);
}

export function ResultFigures({results}: {results: Results}): ReactElement {
  return (
    <>
      <Cautions results={results} />
      {figuresOf(results).map(({label, value, unit, decimals}) => (
        <Figure key={label} label={label} value={`${figure(value, decimals)} ${unit}`} />
      ))}
    </>
  );
}
