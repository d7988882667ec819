import {useState, type ReactElement, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {EmptyState} from '../../components/base/EmptyState';
import {List} from '../../components/base/List';
import {Panel} from '../../components/base/Panel';
import {Field} from '../../components/form/Field';
import {searchCalculations, type CalculationSummary} from '../../services/calculation/summary';
import {CalculationRow} from './CalculationRow';
import {useServices} from './services';

type Props = {
  /** What to do while there are no calculations. */
  whenEmpty: string;
  onPress: (id: string) => void;
  /** Goes above the search. */
  children?: ReactNode;
};

/** The saved calculations, the latest first, under a search. */
export function CalculationList({whenEmpty, onPress, children}: Props): ReactElement {
  const summaries = useStore(useServices().database.calculations.state, state => state.summaries);
  const [query, setQuery] = useState('');
  const found = searchCalculations(summaries, query);
  const [knownCount, setKnownCount] = useState(summaries.length);
  if (knownCount !== summaries.length) {
    // A search from before must not hide a calculation that has just been added.
    if (summaries.length > knownCount && found[0] !== summaries[0]) setQuery('');
    setKnownCount(summaries.length);
  }
  const row = ({item}: {item: CalculationSummary}): ReactElement => (
    <CalculationRow summary={item} onPress={onPress} />
  );
  return (
    <List
      data={found}
      renderItem={row}
      reusesRows
      ListHeaderComponent={
        <>
          {children}
          {summaries.length > 0 && (
            <Panel>
              <Field
                field="search"
                label="Search"
                placeholder="Name, client, site, job or duct"
                value={query}
                onChange={setQuery}
              />
            </Panel>
          )}
        </>
      }
      ListEmptyComponent={
        summaries.length === 0 ? (
          <EmptyState icon="calculate" title="No calculations yet" text={whenEmpty} />
        ) : (
          <EmptyState icon="search" title="Nothing found" text="Try fewer letters." />
        )
      }
    />
  );
}
