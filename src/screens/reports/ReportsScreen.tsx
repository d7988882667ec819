import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {EmptyState} from '../../components/base/EmptyState';
import {List} from '../../components/base/List';
import {Frame} from '../../components/base/Page';
import {RunRow} from '../../components/runs/RunRow';
import type {TabProps} from '../../navigation/routes';
import {isTypedRun, reportsAndRuns} from '../../services/reports/listed';
import type {RunSummary} from '../../services/runs/summary';
import {useServices} from '../shared/services';
import {StorageNotice} from '../shared/StorageNotice';
import {useRecords} from '../shared/useRecord';
import {useAllRuns} from '../shared/useRunsOf';
import {ReportRow} from './ReportRow';
import {UnlistedFiles} from './UnlistedFiles';

export function ReportsScreen({navigation}: TabProps): ReactElement | undefined {
  const {calculations, reports, runs} = useServices().database;
  const items = useRecords(reports);
  const typed = useAllRuns();
  const jobs = useStore(calculations.state, state => state.summaries);
  if (!typed) return undefined;
  const names = new Map(jobs.map(({id, name}) => [id, name]));
  const named = typed.map((run): RunSummary => ({
    ...run,
    calculationName: names.get(run.calculationId) ?? run.calculationName,
  }));
  return (
    <Frame inTab>
      <List
        data={reportsAndRuns(items, named)}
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
