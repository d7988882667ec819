import {useState, type ReactElement} from 'react';
import {Button, ButtonRow} from '../../components/base/Button';
import {List} from '../../components/base/List';
import {Notice} from '../../components/base/Notice';
import {Frame} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {TableHeader, TableRow} from '../../components/base/Table';
import {Text} from '../../components/base/Text';
import {useLargeText} from '../../components/theme';
import type {StackProps} from '../../navigation/routes';
import {reportParts} from '../../services/export/report';
import {modelOf} from '../../services/instruments/models';
import type {Identity} from '../../services/instruments/messages';
import type {PlanOrigin} from '../../services/instruments/planOrigin';
import type {StoredPoint, StoredReport} from '../../services/reports/file';
import {titleOf} from '../../services/reports/report';
import {columnsOf} from '../../services/reports/sheet';
import {pointVerdict} from '../../services/reports/verification';
import {figure} from '../../services/text/numbers';
import {ConfirmDialog} from '../shared/ConfirmDialog';
import {useServices} from '../shared/services';
import {ShareDialog} from '../shared/ShareDialog';
import {useLoaded} from '../shared/useLoaded';
import {usePlanOrigin} from '../shared/usePlanOrigin';
import {useRecord} from '../shared/useRecord';
import {ReportHeader} from './ReportHeader';

const COLUMN_NAMES = 'column names';

function Sheet(props: {
  instrument: Identity;
  content: StoredReport;
  origin?: PlanOrigin;
  importedAt?: string;
}): ReactElement {
  const {instrument, content} = props;
  const hasLargeText = useLargeText();
  const columns = columnsOf(instrument);
  const row = ({item}: {item: StoredPoint | typeof COLUMN_NAMES}): ReactElement => {
    if (item === COLUMN_NAMES) return <TableHeader columns={columns} />;
    const cells = columns.map(({of, decimals}) => {
      const value = of(item);
      return value === undefined ? '–' : figure(value, decimals?.(value));
    });
    const failing = modelOf(instrument).isokinetic && pointVerdict(item) === 'fail';
    return <TableRow columns={columns} cells={cells} failing={failing} />;
  };
  return (
    <List<StoredPoint | typeof COLUMN_NAMES>
      // The column names are the first row, so that they can stay in view.
      data={[COLUMN_NAMES, ...content.points]}
      stickyHeaderIndices={hasLargeText ? undefined : [0]}
      renderItem={row}
      keyExtractor={(_, position) => String(position)}
      reusesRows
      ListHeaderComponent={<ReportHeader {...props} />}
    />
  );
}

export function ReportScreen({navigation, route}: StackProps<'Report'>): ReactElement | null {
  const {archive, database} = useServices();
  const report = useRecord(database.reports, route.params.id);
  const file = report?.copy?.file;
  const opened = useLoaded(file ? () => archive.open(file) : undefined);
  const origin = usePlanOrigin(opened.value?.planId);
  const [dialog, setDialog] = useState<'share' | 'delete'>();
  if (!report) return null;

  const {instrument, importedAt} = report;
  const content = opened.value;
  const close = (): void => setDialog(undefined);
  const footer = (
    <ButtonRow>
      <Button
        grow
        kind="primary"
        icon="share"
        label="Share"
        disabled={!content}
        onPress={() => setDialog('share')}
      />
      <Button kind="danger" label="Delete" onPress={() => setDialog('delete')} />
    </ButtonRow>
  );
  return (
    <Frame footer={footer}>
      {content ? (
        <Sheet {...{instrument, content, origin, importedAt}} />
      ) : (
        <Panel title={titleOf(report)}>
          {opened.failure ? (
            <Notice
              tone="fail"
              text={`The report could not be opened. ${opened.failure} Try again, or download it again from its instrument.`}
            >
              <Button label="Try again" onPress={opened.reload} />
            </Notice>
          ) : (
            <Text tone="muted">Opening…</Text>
          )}
        </Panel>
      )}
      {dialog === 'share' && content && (
        <ShareDialog
          kind={instrument.simulated ? 'simulated-report' : 'report'}
          name={titleOf(content)}
          date={content.startedAt}
          loadDocument={async () => () => reportParts(instrument, content, origin, importedAt)}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete this report?"
          text="It is deleted from this phone only. It can be downloaded again while the instrument holds it."
          label="Delete"
          lead="Not deleted."
          onConfirm={() => archive.remove(report).then(() => navigation.goBack())}
          onClose={close}
        />
      )}
    </Frame>
  );
}
