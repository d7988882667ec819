import type {ReactElement} from 'react';
import {describeOrigin, type PlanOrigin} from '../../services/instruments/planOrigin';
import {Figure} from '../../components/base/Figure';
import {Notice} from '../../components/base/Notice';

export function PlanOriginFigure({origin}: {origin: PlanOrigin}): ReactElement {
  const {name, note} = describeOrigin(origin);
  const warns = origin.state === 'plan-changed';
  return (
    <>
      <Figure
        label="Plan from calculation"
        testID="plan-origin"
        value={name}
        note={warns ? undefined : note}
      />
      {warns && <Notice tone="caution" text={note} />}
    </>
  );
}
