import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/base/Button';
import {Failure, Notice} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import {takeUpdate, type UpdateObstacle} from '../../services/browser/update';
import type {Browser} from '../../services/platform/types';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';

const OBSTACLE_WORDS: Record<UpdateObstacle, string> = {
  unstored: 'Some entries could not be stored, and would be lost. See the notice above.',
  countdown: 'A run is counting down. Pause or finish it first.',
  download: 'A report is being downloaded. Let it finish first.',
  'other-tab': 'The app is open in another tab or window. Close that first.',
};

function Offer({browser}: {browser: Browser}): ReactElement | null {
  const services = useServices();
  const hasUpdate = useStore(browser.state, state => state.hasUpdate);
  const [obstacle, setObstacle] = useState<UpdateObstacle>();
  const {busy, failure, run} = useAction();
  if (!hasUpdate) return null;
  const update = (): void =>
    run('Not updated.', () => takeUpdate(browser, services).then(setObstacle));
  return (
    <Panel>
      <Notice
        icon="download"
        title="A new version is ready"
        text="Updating restarts the app. Your calculations, drafts and unfinished runs are kept."
      >
        <Button label="Update now" disabled={busy} onPress={update} />
      </Notice>
      <Failure text={failure ?? (obstacle && `Not updated. ${OBSTACLE_WORDS[obstacle]}`)} />
    </Panel>
  );
}

/** Only Home offers it, since no form is open there. */
export function UpdateOffer(): ReactElement | undefined {
  const {browser} = useServices().device;
  return browser && <Offer browser={browser} />;
}
