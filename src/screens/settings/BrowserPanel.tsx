import {useState, type ComponentProps, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/base/Button';
import {Notice} from '../../components/base/Notice';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import type {Browser, BrowserState} from '../../services/platform/types';
import {useServices} from '../shared/services';

type Words = ComponentProps<typeof Notice>;

const OFFLINE_WORDS: Record<BrowserState['offline'], Words> = {
  ready: {tone: 'pass', title: 'Works offline', text: 'The app opens with no network.'},
  preparing: {title: 'Preparing for offline use', text: 'Stay online until this is done.'},
  failed: {
    tone: 'caution',
    title: 'Not ready for offline use',
    text: 'The browser could not keep the app. Open it again with a network, outside a private window.',
  },
  unsupported: {
    tone: 'caution',
    title: 'Needs a network to open',
    text: 'For offline use, open the app at an HTTPS address, outside a private window.',
  },
};

const UNPROTECTED = 'Your work is not protected';
const RISK = 'The browser may clear it when space runs short, or after a time without use.';

const PERSISTENCE_WORDS: Record<BrowserState['persistence'], Words> = {
  granted: {
    tone: 'pass',
    title: 'Your work is protected',
    text: 'The browser will not clear it by itself. Clearing the browsing data still deletes it, so keep a backup.',
  },
  unasked: {
    title: `${UNPROTECTED} yet`,
    text: 'The app asks the browser to protect it once something is saved.',
  },
  refused: {
    tone: 'caution',
    title: UNPROTECTED,
    text: `${RISK} Browsers usually protect an app that is on the home screen. Make a backup before you add it there, since on an iPhone it starts empty.`,
  },
  unsupported: {tone: 'caution', title: UNPROTECTED, text: `${RISK} Keep a recent backup.`},
};

function Standing({browser}: {browser: Browser}): ReactElement {
  const {offline, persistence} = useStore(browser.state);
  const [hasAskedAgain, setHasAskedAgain] = useState(false);
  const askAgain = (): void => void browser.askToPersist().then(() => setHasAskedAgain(true));
  return (
    <Panel title="In this browser">
      <Notice {...OFFLINE_WORDS[offline]} />
      <Notice {...PERSISTENCE_WORDS[persistence]}>
        {persistence === 'refused' && <Button label="Ask again" onPress={askAgain} />}
        {persistence === 'refused' && hasAskedAgain && (
          <Text face="small" aria-live="polite">
            The browser said no again.
          </Text>
        )}
      </Notice>
    </Panel>
  );
}

export function BrowserPanel(): ReactElement | undefined {
  const {browser} = useServices().device;
  return browser && <Standing browser={browser} />;
}
