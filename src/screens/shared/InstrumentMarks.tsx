import type {ReactElement, ReactNode} from 'react';
import {BadgeRow} from '../../components/base/Badge';
import {Marks} from '../../components/instruments/badges';
import {modelOf} from '../../services/instruments/models';
import type {Identity} from '../../services/instruments/values';

/** Other badges, followed by those that the instrument always carries. */
export function InstrumentMarks({
  of,
  children,
}: {
  of: Identity;
  children?: ReactNode;
}): ReactElement {
  return (
    <BadgeRow>
      {children}
      <Marks simulated={of.simulated} preliminary={modelOf(of).preliminary} />
    </BadgeRow>
  );
}
