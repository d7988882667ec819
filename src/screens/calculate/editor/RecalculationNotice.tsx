import type {ReactElement} from 'react';
import {Notice} from '../../../components/base/Notice';
import {Panel} from '../../../components/base/Panel';
import {differencesToday} from '../../../services/calculation/calculation';
import {useServices} from '../../shared/services';
import {useStoredRecord} from '../../shared/useStoredRecord';

/** The editor always shows today's figures, so it says when the saved ones are different. */
export function RecalculationNotice({id}: {id: string}): ReactElement | null {
  const saved = useStoredRecord(useServices().database.calculations, id);
  if (saved.kind !== 'whole' || differencesToday(saved.record).length === 0) return null;
  return (
    <Panel>
      <Notice
        tone="caution"
        title="Save will store today’s figures"
        text={`This was saved by version ${saved.record.outcome.version}, which worked it out differently. The history will show what changed.`}
      />
    </Panel>
  );
}
