import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button, ButtonRow} from '../../components/base/Button';
import {Notice} from '../../components/base/Notice';
import {ConfirmDialog} from '../shared/ConfirmDialog';
import {useServices} from '../shared/services';
import {useRecords} from '../shared/useRecord';

/** Stays on Home for as long as only part of an import is in. */
export function UnfinishedImport(): ReactElement | null {
  const {database, importer} = useServices();
  const change = useRecords(database.imports.changes).find(({committedAt}) => committedAt);
  const isAdding = useStore(importer.state, state => state.step === 'adding');
  const [asking, setAsking] = useState(false);
  if (!change) return null;
  if (isAdding) return <Notice text="An import is being added." />;
  return (
    <Notice
      tone="caution"
      text="An import is not finished. The rest is stored, and is added at the next start."
    >
      <ButtonRow>
        <Button label="Finish now" onPress={() => importer.finish()} />
        <Button kind="quiet" label="Give up the rest" onPress={() => setAsking(true)} />
      </ButtonRow>
      {asking && (
        <ConfirmDialog
          title="Give up the rest?"
          text="What has been added stays. Importing the file again adds the rest."
          label="Give up"
          lead="Not given up."
          onConfirm={() => importer.giveUp(change).then(() => setAsking(false))}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}
