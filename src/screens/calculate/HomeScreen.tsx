import type {ReactElement} from 'react';
import {Button} from '../../components/base/Button';
import {EmptyState} from '../../components/base/EmptyState';
import {List} from '../../components/base/List';
import {Frame} from '../../components/base/Page';
import type {TabProps} from '../../navigation/routes';
import type {Calculation} from '../../services/calculation/calculation';
import {newDraft} from '../../services/editor/draft';
import {stamp} from '../../services/storage/stamps';
import {CalculationRow} from '../shared/CalculationRow';
import {useServices} from '../shared/services';
import {StorageNotice} from '../shared/StorageNotice';
import {useRecords} from '../shared/useRecord';

export function HomeScreen({navigation}: TabProps): ReactElement {
  const {calculations, editor, preferences} = useServices().database;
  const items = useRecords(calculations);
  const open = ({id}: Calculation): void => navigation.navigate('Result', {id});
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
      <List
        data={items}
        renderItem={({item}) => <CalculationRow calculation={item} onPress={open} />}
        ListHeaderComponent={
          <>
            <StorageNotice of={calculations} />
            <StorageNotice of={editor} />
            <StorageNotice of={preferences} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="calculate"
            title="No calculations yet"
            text="Enter a duct and its straight lengths to check it against EN 15259."
          />
        }
      />
    </Frame>
  );
}
