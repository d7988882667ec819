import type {ReactElement} from 'react';
import {EmptyState} from '../../components/base/EmptyState';
import {List} from '../../components/base/List';
import {Frame} from '../../components/base/Page';
import type {TabProps} from '../../navigation/routes';
import {latestFirst} from '../../services/reports/report';
import {useServices} from '../shared/services';
import {StorageNotice} from '../shared/StorageNotice';
import {useRecords} from '../shared/useRecord';
import {ReportRow} from './ReportRow';
import {UnlistedFiles} from './UnlistedFiles';

export function ReportsScreen({navigation}: TabProps): ReactElement {
  const {reports} = useServices().database;
  const items = useRecords(reports);
  return (
    <Frame inTab>
      <List
        data={latestFirst(items)}
        renderItem={({item}) => (
          <ReportRow
            remote={item}
            report={item}
            onOpen={id => navigation.navigate('Report', {id})}
          />
        )}
        ListHeaderComponent={
          <>
            <StorageNotice of={reports} />
            <UnlistedFiles />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="reports"
            title="No reports yet"
            text="Download them from an instrument. They then open here without a network."
          />
        }
      />
    </Frame>
  );
}
