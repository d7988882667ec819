import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/base/Button';
import {EmptyState} from '../../components/base/EmptyState';
import {List} from '../../components/base/List';
import {Frame} from '../../components/base/Page';
import {Row} from '../../components/base/Row';
import {ConnectionBadge} from '../../components/instruments/badges';
import type {TabProps} from '../../navigation/routes';
import {describeSerialAndFirmware, type Instrument} from '../../services/instruments/instrument';
import {modelOf} from '../../services/instruments/models';
import {InstrumentMarks} from '../shared/InstrumentMarks';
import {useServices} from '../shared/services';
import {StorageNotice} from '../shared/StorageNotice';
import {useRecords} from '../shared/useRecord';
import {CommandNotice} from './CommandNotice';

function InstrumentRow({
  instrument,
  onPress,
}: {
  instrument: Instrument;
  onPress: () => void;
}): ReactElement {
  const {state, commands} = useServices().fleet.connection(instrument.id);
  const phase = useStore(state, link => link.phase);
  const hasCommand = useStore(commands.state, ({run}) => run !== undefined);
  return (
    <Row
      title={modelOf(instrument).name}
      detail={describeSerialAndFirmware(instrument)}
      onPress={onPress}
      below={hasCommand && <CommandNotice of={commands} subject="run" />}
    >
      <InstrumentMarks of={instrument}>
        <ConnectionBadge phase={phase} />
      </InstrumentMarks>
    </Row>
  );
}

export function InstrumentsScreen({navigation}: TabProps): ReactElement {
  const {instruments} = useServices().database;
  return (
    <Frame
      inTab
      footer={
        <Button
          kind="primary"
          icon="add"
          label="Add instrument"
          onPress={() => navigation.navigate('AddInstrument')}
        />
      }
    >
      <List
        data={useRecords(instruments)}
        renderItem={({item}) => (
          <InstrumentRow
            instrument={item}
            onPress={() => navigation.navigate('Dashboard', {id: item.id})}
          />
        )}
        ListHeaderComponent={<StorageNotice of={instruments} />}
        ListEmptyComponent={
          <EmptyState
            icon="instruments"
            title="No instruments yet"
            text="Add one by its Wi-Fi or its address, to run it and download its reports."
          />
        }
      />
    </Frame>
  );
}
