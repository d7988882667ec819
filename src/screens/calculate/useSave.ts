import {useState} from 'react';
import {recordOf} from '../../services/calculation/calculation';
import type {Draft} from '../../services/editor/draft';
import {readDraft} from '../../services/editor/readDraft';
import {remember} from '../../services/settings/preferences';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';

type Saving = {
  save: (draft: Draft) => void;
  busy: boolean;
  failure?: string;
  /** The calculation's id, once it is written. */
  savedId?: string;
};

export function useSave(opened: Draft): Saving {
  const {database, editorKeeper} = useServices();
  const {calculations, nozzles, preferences} = database;
  const {run, busy, failure} = useAction();
  const [savedId, setSavedId] = useState<string>();
  const save = (draft: Draft): void => {
    const {inputs} = readDraft(draft, nozzles.items);
    if (!inputs) return;
    const {id, basis, details} = inputs;
    const operator = preferences.items[0]?.operator ?? details?.operator;
    const signature = {at: new Date().toISOString(), operator};
    run('Not saved.', async () => {
      await calculations.save(recordOf(inputs, signature, calculations.find(id)));
      // The calculation is safe by now, and a basis that is not remembered is only asked for again.
      if (basis && basis !== opened.basis)
        await remember(preferences, {basis}).catch(() => undefined);
      await editorKeeper.forget();
      setSavedId(id);
    });
  };
  return {save, busy, failure, savedId};
}
