import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Badge} from '../../components/base/Badge';
import {Button, ButtonRow} from '../../components/base/Button';
import {Failure, Notice} from '../../components/base/Notice';
import {ProgressBar} from '../../components/base/ProgressBar';
import {Row} from '../../components/base/Row';
import {Text} from '../../components/base/Text';
import {VerdictBadge, WholeRunRatio} from '../../components/instruments/badges';
import {FailedChecksBadge} from '../../components/runs/RunVerdict';
import {describeRetry} from '../../services/instruments/retry';
import {transferKey, type Transfer} from '../../services/reports/downloads';
import {titleOf, type RemoteReport, type Report} from '../../services/reports/report';
import {dateTime} from '../../services/text/dates';
import {byteSize} from '../../services/text/numbers';
import {InstrumentMarks} from '../shared/InstrumentMarks';
import {useServices} from '../shared/services';
import {useAction} from '../shared/useAction';

function TransferProgress({state, progress, retry, highSpeed, fellBack}: Transfer): ReactElement {
  const percent = progress ? Math.floor((100 * progress.bytesDone) / progress.bytesTotal) : 0;
  const amount =
    progress &&
    `${byteSize(progress.bytesDone)} of ${byteSize(progress.bytesTotal)} · ${percent} %`;
  const words = [
    state === 'pending' ? 'Waiting' : amount,
    retry && describeRetry(retry),
    highSpeed && 'High speed',
    fellBack && 'High speed failed, now at normal speed',
  ];
  return (
    <>
      <ProgressBar label="Download" percent={percent} />
      <Text face="cell" testID="transfer">
        {words.filter(Boolean).join(' · ') || 'Starting'}
      </Text>
    </>
  );
}

type Props = {
  remote: RemoteReport;
  report?: Report;
  highSpeed?: boolean;
  onOpen: (id: string) => void;
};

/** A tap opens a downloaded report and downloads any other. Given `highSpeed`, it can also download one again. */
export function ReportRow({remote, report, highSpeed, onOpen}: Props): ReactElement {
  const {archive, downloads, fleet} = useServices();
  const transfer = useStore(downloads.state, all => all[transferKey(remote)]);
  const {failure, run} = useAction();
  const title = titleOf(remote);
  const copy = report?.copy;
  const download = (): void =>
    run('Not downloaded.', async () => {
      const paired = fleet.matching(remote.instrument);
      if (!paired) throw new Error('Add its instrument again first.');
      await downloads.start(fleet.connection(paired.id), remote, highSpeed ?? false);
    });
  const failed = !transfer && report?.failure;
  const below = transfer ? (
    <>
      <TransferProgress {...transfer} />
      <Button label="Cancel" onPress={() => downloads.cancel(remote)} />
    </>
  ) : failed ? (
    <Notice
      tone="fail"
      title="Download failed"
      text={copy ? `${failed} The earlier copy is kept.` : failed}
    >
      <ButtonRow>
        <Button grow label="Retry" onPress={download} />
        <Button
          grow
          kind="quiet"
          label="Dismiss"
          onPress={() => run('Not dismissed.', () => archive.setFailure(report.id, undefined))}
        />
      </ButtonRow>
    </Notice>
  ) : null;
  return (
    <Row
      title={title}
      detail={`${dateTime(remote.startedAt)} · serial ${remote.instrument.serial}`}
      onPress={report?.copy ? () => onOpen(report.id) : download}
      trailing={
        copy &&
        highSpeed !== undefined &&
        !below && (
          <Button
            kind="quiet"
            icon="retry"
            iconOnly
            label={`Download ${title} again`}
            onPress={download}
          />
        )
      }
      below={
        (below || failure) && (
          <>
            {below}
            <Failure text={failure} />
          </>
        )
      }
    >
      <InstrumentMarks of={remote.instrument}>
        {copy?.verdict && <VerdictBadge verdict={copy.verdict} />}
        {copy?.wholePct !== undefined && <WholeRunRatio ratioPct={copy.wholePct} />}
        <FailedChecksBadge count={copy?.failedChecks ?? 0} />
        {copy?.unverified && <Badge label="Not yet verified" tone="muted" icon="retry" />}
        {copy && highSpeed !== undefined && (
          <Badge label="Downloaded" tone="muted" icon="reports" />
        )}
        {!report && !transfer && <Badge label="Tap to download" tone="accent" icon="download" />}
      </InstrumentMarks>
    </Row>
  );
}
