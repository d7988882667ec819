import {useState} from 'react';
import {saveCalculation, type Saved} from '../../services/calculation/store';
import type {Draft} from '../../services/editor/draft';
import {readDraft} from '../../services/editor/readDraft';
import {remember, signatureNow} from '../../services/settings/preferences';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';

export type Saving = {
  save: (draft: Draft) => void;
  busy: boolean;
  failure?: string;
  /** Set from a Save that kept two versions, or found its calculation deleted, until the user has been told. */
  conflict?: Saved & {acknowledge: () => void};
  /** The calculation's id, once it is written and there is nothing more to tell. */
  savedId?: string;
};

export function useSave(opened: Draft): Saving {
  const {database, editorKeeper} = useServices();
  const {calculations, nozzles, preferences} = database;
  const {run, busy, failure} = useAction();
  const [saved, setSaved] = useState<Saved>();
  const save = (draft: Draft): void => {
    const {inputs} = readDraft(draft, nozzles.items);
    if (!inputs) return;
    const {basis, details} = inputs;
    const signature = signatureNow(preferences, details);
    run('Not saved.', async () => {
      const result = await saveCalculation(
        calculations,
        inputs,
        signature,
        editorKeeper.open?.seenRevision,
      );
      // The calculation is safe by now, and a basis that is not remembered is only asked for again.
      if (basis && basis !== opened.basis)
        await remember(preferences, {basis}).catch(() => undefined);
      await editorKeeper.forget();
      setSaved(result);
    });
  };
  if (saved?.besideName === undefined && !saved?.wasDeleted)
    return {save, busy: busy || Boolean(saved), failure, savedId: saved?.id};
  const acknowledge = (): void => setSaved({id: saved.id, name: saved.name});
  return {save, busy: true, conflict: {...saved, acknowledge}};
}
