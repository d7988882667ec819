import type {ReactElement} from 'react';
import {EmptyState} from '../../components/base/EmptyState';
import {List} from '../../components/base/List';
import {Frame} from '../../components/base/Page';
import {RunRow} from '../../components/runs/RunRow';
import type {TabProps} from '../../navigation/routes';
import {isTypedRun, reportsAndRuns} from '../../services/reports/listed';
import {useServices} from '../shared/services';
import {StorageNotice} from '../shared/StorageNotice';
import {useRecords} from '../shared/useRecord';
import {useAllRuns} from '../shared/useRunsOf';
import {ReportRow} from './ReportRow';
import {UnlistedFiles} from './UnlistedFiles';

export function ReportsScreen({navigation}: TabProps): ReactElement | undefined {
  const {reports, runs} = useServices().database;
  const items = useRecords(reports);
  const typed = useAllRuns();
  if (!typed) return undefined;
  return (
    <Frame inTab>
      <List
        data={reportsAndRuns(items, typed)}
        renderItem={({item}) =>
          isTypedRun(item) ? (
            <RunRow run={item} isAmongReports onOpen={id => navigation.navigate('Run', {id})} />
          ) : (
            <ReportRow
              remote={item}
              report={item}
              onOpen={id => navigation.navigate('Report', {id})}
            />
          )
        }
        ListHeaderComponent={
          <>
            <StorageNotice of={reports} />
            <StorageNotice of={runs} />
            <UnlistedFiles />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="reports"
            title="No reports yet"
            text="Runs that you type in on a calculation, and reports downloaded from an instrument, open here without a network."
          />
        }
      />
    </Frame>
  );
}
