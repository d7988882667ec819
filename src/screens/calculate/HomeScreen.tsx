import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/base/Button';
import {EmptyState} from '../../components/base/EmptyState';
import {List} from '../../components/base/List';
import {Frame} from '../../components/base/Page';
import {Row} from '../../components/base/Row';
import {Text} from '../../components/base/Text';
import {StatusBadge} from '../../components/check/StatusBadge';
import type {TabProps} from '../../navigation/routes';
import {assess} from '../../services/records/assessment';
import type {Calculation} from '../../services/records/calculation';
import {newDraft} from '../../services/records/draft';
import {describeDuct} from '../../services/records/duct';
import {stamp} from '../../services/records/stamps';
import {dateTime} from '../../services/text/dates';
import {useServices} from '../shared/services';
import {StorageNotice} from '../shared/StorageNotice';

export function HomeScreen({navigation}: TabProps): ReactElement {
  const {calculations, editor, preferences} = useServices().database;
  const items = useStore(calculations.state, state => state.items);
  const row = ({item}: {item: Calculation}): ReactElement => {
    const {verdict} = assess(item);
    return (
      <Row
        title={item.name}
        detail={`${describeDuct(item.section, item.duct)} · ${dateTime(item.createdAt)}`}
        onPress={() => navigation.navigate('Result', {id: item.id})}
      >
        <StatusBadge status={verdict.status} />
        <Text face="small" tone="muted">
          {verdict.summary}
        </Text>
      </Row>
    );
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
            navigation.navigate('Editor', {opened: newDraft(stamp(), preferences.items[0]?.basis)})
          }
        />
      }
    >
      <List
        data={items}
        renderItem={row}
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
