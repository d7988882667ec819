import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button, ButtonRow} from '../../components/base/Button';
import {Failure, Notice} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import type {OpenEditor} from '../../services/editor/openEditor';
import {ConfirmDialog} from '../shared/ConfirmDialog';
import {useServices} from '../shared/services';
import {useShareDraft} from '../shared/useShareDraft';

const nameOf = ({draft}: OpenEditor): string => draft.name.trim() || 'no name';

/** Drafts that were kept for later, or whose browser tab was closed. */
export function LeftDrafts({
  onResume,
}: {
  onResume: (editor: OpenEditor) => void;
}): ReactElement | null {
  const {editorKeeper} = useServices();
  const {left, unstoredIds, failure: storeFailure} = useStore(editorKeeper.state);
  const {share, failure} = useShareDraft();
  const [doomed, setDoomed] = useState<OpenEditor>();
  if (left.length === 0) return null;
  return (
    <Panel>
      {left.map(editor => {
        const name = nameOf(editor);
        const isUnstored = unstoredIds.includes(editor.id);
        return (
          <Notice
            key={editor.id}
            tone={isUnstored ? 'fail' : 'caution'}
            icon="draft"
            title={`Unsaved draft: ${name}`}
            text={
              isUnstored
                ? `It could not be stored, so keep the app open. ${storeFailure} Deleting old calculations or reports frees space.`
                : undefined
            }
          >
            <ButtonRow>
              <Button
                grow
                label="Continue"
                name={`Continue ${name}`}
                onPress={() => onResume(editor)}
              />
              <Button
                kind="quiet"
                icon="share"
                iconOnly
                label={`Share the draft ${name}`}
                onPress={() => share(editor.draft)}
              />
              <Button
                kind="quiet"
                icon="delete"
                iconOnly
                label={`Discard the draft ${name}`}
                onPress={() => setDoomed(editor)}
              />
            </ButtonRow>
          </Notice>
        );
      })}
      <Failure text={failure} />
      {doomed && (
        <ConfirmDialog
          title="Discard the draft?"
          text={`Your unsaved changes to “${nameOf(doomed)}” will be lost.`}
          label="Discard"
          lead="Not discarded."
          onConfirm={() => editorKeeper.discard(doomed.id).then(() => setDoomed(undefined))}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </Panel>
  );
}
