import type {ReactElement, ReactNode} from 'react';
import {Badge, BadgeRow} from '../../components/base/Badge';
import {modelOf} from '../../services/instruments/models';
import type {Identity} from '../../services/instruments/messages';

export function InstrumentBadges({of}: {of: Identity}): ReactElement {
  return (
    <>
      {of.simulated && <Badge label="Simulated" tone="caution" icon="simulated" />}
      {modelOf(of).preliminary && <Badge label="Preliminary" tone="caution" icon="info" />}
    </>
  );
}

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
      <InstrumentBadges of={of} />
    </BadgeRow>
  );
}
