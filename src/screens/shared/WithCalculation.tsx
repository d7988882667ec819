import type {ReactElement} from 'react';
import {Page} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import type {Calculation} from '../../services/calculation/calculation';
import {MissingRecord} from './MissingRecord';
import {useServices} from './services';
import {useStoredRecord} from './useStoredRecord';

type Props = {id: string; children: (calculation: Calculation) => ReactElement};

/** Gives a screen a whole calculation, kept up to date, or shows why there is none. */
export function WithCalculation({id, children}: Props): ReactElement | undefined {
  const reading = useStoredRecord(useServices().database.calculations, id);
  // One key is read in less than a frame, so a spinner would only flicker.
  if (reading.kind === 'loading') return undefined;
  if (reading.kind === 'whole') return children(reading.record);
  return (
    <Page>
      <Panel>
        <MissingRecord noun="calculation" reading={reading} />
      </Panel>
    </Page>
  );
}
