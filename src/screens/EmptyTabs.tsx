import type {ReactElement} from 'react';
import {EmptyState} from '../components/base/EmptyState';

export function InstrumentsScreen(): ReactElement {
  return (
    <EmptyState
      icon="instruments"
      title="No instruments yet"
      text="This version does not connect to instruments."
    />
  );
}

export function ReportsScreen(): ReactElement {
  return (
    <EmptyState
      icon="reports"
      title="No reports yet"
      text="This version does not download reports."
    />
  );
}
