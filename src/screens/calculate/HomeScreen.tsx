import type {ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {Frame} from '../../components/base/Page';
import type {TabProps} from '../../navigation/routes';
import {newDraft} from '../../services/editor/draft';
import type {OpenEditor} from '../../services/editor/openEditor';
import {stamp} from '../../services/storage/stamps';
import {UnfinishedRuns} from '../runs/entry/UnfinishedRuns';
import {BackupReminder} from '../settings/BackupReminder';
import {UnfinishedImport} from '../settings/UnfinishedImport';
import {CalculationList} from '../shared/CalculationList';
import {useServices} from '../shared/services';
import {StorageNotice} from '../shared/StorageNotice';
import {LeftDrafts} from './LeftDrafts';
import {UpdateOffer} from './UpdateOffer';

export function HomeScreen({navigation}: TabProps): ReactElement {
  const {database, editorKeeper} = useServices();
  const {calculations, editor, preferences} = database;
  const resume = (left: OpenEditor): void => {
    editorKeeper.resume(left);
    navigation.navigate('Editor', {opened: left.opened, resumed: left.draft});
  };
  return (
    <Frame
      inTab
      footer={
        <Button
          kind="primary"
          icon="add"
          label="New calculation"
          onPress={() =>
            navigation.navigate('Editor', {opened: newDraft(stamp(), preferences.items[0])})
          }
        />
      }
    >
      <CalculationList
        whenEmpty="Enter a duct and its straight lengths to check it against EN 15259."
        onPress={id => navigation.navigate('Result', {id})}
      >
        <StorageNotice of={calculations} />
        <StorageNotice of={editor} />
        <StorageNotice of={preferences} />
        <UnfinishedImport />
        <UnfinishedRuns navigation={navigation} />
        <LeftDrafts onResume={resume} />
        <BackupReminder onOpen={() => navigation.navigate('Settings')} />
        <UpdateOffer />
      </CalculationList>
    </Frame>
  );
}
