import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Dialog} from '../../components/base/Dialog';
import {ProgressBar} from '../../components/base/ProgressBar';
import {takenCounts, totalOf, type Preview} from '../../services/backup/preview';
import {describeCounts} from '../../services/backup/words';
import {useServices} from '../shared/services';
import {ImportPreview} from './ImportPreview';

function describeAdded(preview: Preview | undefined): string {
  return preview
    ? `${describeCounts(takenCounts(preview))} added or brought up to date.`
    : 'The rest of the import has been added.';
}

/** Shows the import in progress, over whichever screen is open. */
export function ImportDialog(): ReactElement | null {
  const {importer} = useServices();
  const state = useStore(importer.state);
  const plain = {actions: [], onClose: () => void importer.close()};
  switch (state.step) {
    case 'idle':
      return null;
    case 'reading':
      return (
        <Dialog {...plain} title="Reading the file" text="Nothing is changed yet.">
          <ProgressBar label="Read" percent={state.percent} />
        </Dialog>
      );
    case 'refused':
      return (
        <Dialog
          {...plain}
          title="Nothing was imported"
          failure={state.failure}
          closeLabel="Close"
        />
      );
    case 'preview': {
      const {preview, failure} = state;
      const add = {
        kind: 'primary',
        label: 'Add to this phone',
        onPress: () => void importer.add(),
      } as const;
      const hasAny = totalOf(takenCounts(preview)) > 0;
      return (
        <Dialog
          {...plain}
          title={hasAny ? 'Import this?' : 'Nothing to add'}
          failure={failure && `Nothing was added. ${failure}`}
          actions={hasAny ? [add] : []}
          closeLabel={hasAny ? 'Cancel' : 'Close'}
        >
          <ImportPreview preview={preview} />
        </Dialog>
      );
    }
    case 'adding':
      return state.isHidden ? null : (
        <Dialog
          {...plain}
          title="Adding"
          text="If the app is closed now, it finishes at the next start."
          closeLabel="Hide"
        >
          <ProgressBar label="Added" percent={state.percent} />
        </Dialog>
      );
    case 'interrupted':
      return (
        <Dialog
          {...plain}
          title="The import is not finished"
          text="Part of it is in. The rest is stored, and is added at the next start."
          failure={state.failure}
          actions={[{kind: 'primary', label: 'Try again', onPress: () => void importer.finish()}]}
          closeLabel="Close"
        />
      );
    case 'added':
      return (
        <Dialog
          {...plain}
          title="Import finished"
          text={describeAdded(state.preview)}
          closeLabel="Done"
        />
      );
  }
}
