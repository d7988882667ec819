import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../components/base/Button';
import {EmptyState} from '../../components/base/EmptyState';
import {List} from '../../components/base/List';
import {Failure, Notice} from '../../components/base/Notice';
import {Frame} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {Segments} from '../../components/form/Segments';
import type {StackProps} from '../../navigation/routes';
import {describeInstrument} from '../../services/instruments/instrument';
import {entriesOf} from '../../services/reports/report';
import {counted} from '../../services/text/words';
import {ReportRow} from '../reports/ReportRow';
import {useServices} from '../shared/services';
import {useLoaded} from '../shared/useLoaded';
import {useRecord, useRecords} from '../shared/useRecord';
import {CommandNotice} from './CommandNotice';
import {LinkNotice} from './LinkNotice';

const SPEEDS = [
  {value: 'normal', label: 'Normal speed'},
  {value: 'high', label: 'High speed'},
] as const;

export function InstrumentReportsScreen({
  navigation,
  route,
}: StackProps<'InstrumentReports'>): ReactElement | null {
  const {fleet, database} = useServices();
  const instrument = useRecord(database.instruments, route.params.id);
  const reports = useRecords(database.reports);
  const connection = fleet.connection(route.params.id);
  const connected = useStore(connection.state, ({phase}) => phase === 'connected');
  // A run that ends adds a report, so the list is asked for again when this changes.
  const finishedRuns = useStore(
    connection.state,
    ({status}) => status && status.run - Number(status.state !== 'idle'),
  );
  const listing = useLoaded(
    connected ? signal => connection.query(client => client.listReports(), signal) : undefined,
    finishedRuns,
  );
  const [speed, setSpeed] = useState<(typeof SPEEDS)[number]['value']>('normal');
  if (!instrument) return null;

  const entries = entriesOf(
    instrument,
    listing.value?.filter(entry => entry !== null) ?? [],
    reports,
  );
  const unreadable = listing.value?.filter(entry => entry === null).length ?? 0;
  const header = (
    <Panel>
      <Text face="small" tone="muted">
        {describeInstrument(instrument)}
      </Text>
      {instrument.highSpeed && (
        <Segments label="Transfer" hideLabel value={speed} options={SPEEDS} onChange={setSpeed} />
      )}
      <LinkNotice of={connection} />
      <CommandNotice of={connection.commands} subject="run" />
      {unreadable > 0 && (
        <Notice
          tone="caution"
          text={`Left out: ${counted(unreadable, 'report')} whose number, title or date could not be read.`}
        />
      )}
      {listing.failure !== undefined && (
        <>
          <Failure text={`The list could not be fetched. ${listing.failure}`} />
          <Button icon="retry" label="Fetch the list again" onPress={listing.reload} />
        </>
      )}
      {!listing.value && !listing.failure && (
        <Text tone="muted">
          {connected ? 'Fetching the list…' : 'The list needs a connection.'}
        </Text>
      )}
    </Panel>
  );
  return (
    <Frame>
      <List
        data={entries}
        keyExtractor={({key}) => key}
        renderItem={({item}) => (
          <ReportRow
            remote={item.remote}
            report={item.report}
            highSpeed={speed === 'high'}
            onOpen={id => navigation.navigate('Report', {id})}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          listing.value?.length === 0 ? (
            <EmptyState
              icon="reports"
              title="No reports on this instrument"
              text="A finished run adds one."
            />
          ) : undefined
        }
      />
    </Frame>
  );
}
