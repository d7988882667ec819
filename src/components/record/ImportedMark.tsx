import type {ReactElement} from 'react';
import {dateTime} from '../../services/text/dates';
import {Text} from '../base/Text';

export function ImportedMark({at}: {at: string | undefined}): ReactElement | null {
  if (!at) return null;
  return (
    <Text face="small" tone="muted">
      {`Imported from a file on ${dateTime(at)}`}
    </Text>
  );
}
