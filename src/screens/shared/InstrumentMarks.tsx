import type {ReactElement, ReactNode} from 'react';
import {Badge, BadgeRow} from '../../components/base/Badge';
import {modelOf} from '../../services/instruments/models';
import type {Identity} from '../../services/instruments/messages';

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
      {of.simulated && <Badge label="Simulated" tone="caution" icon="simulated" />}
      {modelOf(of).preliminary && <Badge label="Preliminary" tone="caution" icon="info" />}
    </BadgeRow>
  );
}
