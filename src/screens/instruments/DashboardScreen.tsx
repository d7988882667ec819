import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button, ButtonRow} from '../../components/base/Button';
import {Failure} from '../../components/base/Notice';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Text} from '../../components/base/Text';
import {ConnectionBadge, StateBadge} from '../../components/instruments/badges';
import {LiveFigures} from '../../components/instruments/LiveFigures';
import {PlanOriginFigure} from '../shared/PlanOriginFigure';
import type {StackProps} from '../../navigation/routes';
import {describeSerialAndFirmware} from '../../services/instruments/instrument';
import {modelOf} from '../../services/instruments/models';
import {dateTime, dateTimeSeconds} from '../../services/text/dates';
import {ConfirmDialog} from '../shared/ConfirmDialog';
import {InstrumentMarks} from '../shared/InstrumentMarks';
import {useServices} from '../shared/services';
import {usePlanOrigin} from '../shared/usePlanOrigin';
import {useRecord} from '../shared/useRecord';
import {ClockDialog} from './ClockDialog';
import {LinkNotice} from './LinkNotice';
import {RunControls} from './RunControls';

export function DashboardScreen({navigation, route}: StackProps<'Dashboard'>): ReactElement | null {
  const {id} = route.params;
  const {fleet, database} = useServices();
  const instrument = useRecord(database.instruments, id);
  const connection = fleet.connection(id);
  const {phase, status, heardAt} = useStore(connection.state);
  const origin = usePlanOrigin(status?.plan?.id);
  const [dialog, setDialog] = useState<'clock' | 'remove'>();
  useEffect(() => connection.connect(), [connection]);
  if (!instrument) return null;

  const {name, isokinetic, preliminary} = modelOf(instrument);
  const live = phase === 'connected';
  const close = (): void => setDialog(undefined);
  return (
    <Page footer={!preliminary && <RunControls connection={connection} />}>
      <Panel title={name}>
        <Text
          face="small"
          tone="muted"
        >{`${describeSerialAndFirmware(instrument)} · ${instrument.host}`}</Text>
        <InstrumentMarks of={instrument}>
          <ConnectionBadge phase={phase} />
        </InstrumentMarks>
        <LinkNotice of={connection} />
      </Panel>
      <Panel>
        {status && <StateBadge state={status.state} stale={!live} />}
        {live && status?.state === 'error' && (
          <Failure
            text={`The instrument has halted. ${preliminary ? 'Clear the error on the instrument.' : 'Stop ends the run and clears the error.'}`}
          />
        )}
        {!live && (
          <Text face="smallStrong" tone="caution">
            {heardAt
              ? `Stale values, from ${dateTimeSeconds(heardAt)}`
              : `Last seen ${dateTime(instrument.lastSeen)}`}
          </Text>
        )}
        {status && <LiveFigures status={status} isokinetic={isokinetic} stale={!live} />}
        {origin && <PlanOriginFigure origin={origin} />}
      </Panel>
      <Panel>
        {isokinetic && (
          <Button
            label="Send nozzle/plan"
            disabled={!live}
            onPress={() => navigation.navigate('SendPlan', {id})}
          />
        )}
        <ButtonRow>
          <Button grow label="Set clock" disabled={!live} onPress={() => setDialog('clock')} />
          <Button
            grow
            label="Reports"
            onPress={() => navigation.navigate('InstrumentReports', {id})}
          />
        </ButtonRow>
        {preliminary && (
          <Text face="small" tone="muted">
            Support for this model is preliminary: status, clock and reports only.
          </Text>
        )}
        <Button kind="quiet" label="Remove instrument" onPress={() => setDialog('remove')} />
      </Panel>
      {dialog === 'clock' && <ClockDialog connection={connection} onClose={close} />}
      {dialog === 'remove' && (
        <ConfirmDialog
          title="Remove this instrument?"
          text="Its downloaded reports stay on this phone. A run in progress is not stopped."
          label="Remove"
          lead="Not removed."
          onConfirm={() => fleet.remove(id).then(() => navigation.goBack())}
          onClose={close}
        />
      )}
    </Page>
  );
}
