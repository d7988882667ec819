import {useState, type ReactElement, type ReactNode} from 'react';
import {Button} from '../../components/base/Button';
import {EmptyState} from '../../components/base/EmptyState';
import {List} from '../../components/base/List';
import {Frame} from '../../components/base/Page';
import {Panel} from '../../components/base/Panel';
import {Field} from '../../components/form/Field';
import {Segments} from '../../components/form/Segments';
import type {TabProps} from '../../navigation/routes';
import {describeNozzle, describePitot, type LibraryItem} from '../../services/library/items';
import {indexByName} from '../../services/library/search';
import {describeSize} from '../../services/sampling';
import type {Collection} from '../../services/storage/collection';
import {useServices} from '../shared/services';
import {useRecords} from '../shared/useRecord';
import {StorageNotice} from '../shared/StorageNotice';
import {DeleteDialog} from './DeleteDialog';
import {LibraryRow} from './LibraryRow';

const KINDS = [
  {value: 'Duct', label: 'Ducts'},
  {value: 'Pitot', label: 'Pitots'},
  {value: 'Nozzle', label: 'Nozzles'},
] as const;

type Props<T extends LibraryItem> = {
  collection: Collection<T>;
  noun: string;
  nameOf: (item: T) => string;
  detailOf?: (item: T) => string;
  onOpen: (id?: string) => void;
  segments: ReactNode;
};

const byName = (item: {name: string}): string => item.name;

/** A hook of its own, so that the compiler keeps the sorted index from one keystroke to the next. */
function useNameIndex<T extends LibraryItem>(
  collection: Collection<T>,
  nameOf: (item: T) => string,
): (query: string) => T[] {
  return indexByName(useRecords(collection), nameOf);
}

function Library<T extends LibraryItem>({
  collection,
  noun,
  nameOf,
  detailOf,
  onOpen,
  segments,
}: Props<T>): ReactElement {
  const items = useRecords(collection);
  const search = useNameIndex(collection, nameOf);
  const [query, setQuery] = useState('');
  const found = search(query);
  const [lastItems, setLastItems] = useState(items);
  if (lastItems !== items) {
    // A search from before must not hide an item that has just been added or renamed.
    const oldOrFound = new Set([...lastItems, ...found]);
    if (items.some(item => !oldOrFound.has(item))) setQuery('');
    setLastItems(items);
  }
  const [toDelete, setToDelete] = useState<T>();
  const row = ({item}: {item: T}): ReactElement => (
    <LibraryRow
      name={nameOf(item)}
      detail={detailOf?.(item)}
      onOpen={() => onOpen(item.id)}
      onDelete={() => setToDelete(item)}
    />
  );
  const empty =
    items.length === 0 ? (
      <EmptyState
        icon="libraries"
        title={`Add your first ${noun}`}
        text="Enter it once, then use it in any calculation."
      />
    ) : (
      <EmptyState icon="search" title="Nothing found" text="Try fewer letters." />
    );
  return (
    <Frame
      inTab
      footer={<Button kind="primary" icon="add" label={`Add ${noun}`} onPress={() => onOpen()} />}
    >
      <List
        data={found}
        renderItem={row}
        reusesRows
        ListEmptyComponent={empty}
        ListHeaderComponent={
          <Panel>
            {segments}
            <Field field="search" label="Search" value={query} onChange={setQuery} />
            <StorageNotice of={collection} />
          </Panel>
        }
      />
      {toDelete && (
        <DeleteDialog
          id={toDelete.id}
          name={nameOf(toDelete)}
          remove={() => collection.remove(toDelete.id)}
          onClose={() => setToDelete(undefined)}
        />
      )}
    </Frame>
  );
}

export function LibrariesScreen({navigation}: TabProps): ReactElement {
  const {ducts, pitots, nozzles} = useServices().database;
  const [kind, setKind] = useState<(typeof KINDS)[number]['value']>('Duct');
  const shared = {
    noun: kind.toLowerCase(),
    onOpen: (id?: string) => navigation.navigate(kind, {id}),
    segments: (
      <Segments label="Library" hideLabel value={kind} options={KINDS} onChange={setKind} />
    ),
  };
  if (kind === 'Duct')
    return (
      <Library
        key={kind}
        {...shared}
        collection={ducts}
        nameOf={byName}
        detailOf={duct => describeSize(duct.section)}
      />
    );
  if (kind === 'Pitot')
    return (
      <Library
        key={kind}
        {...shared}
        collection={pitots}
        nameOf={byName}
        detailOf={describePitot}
      />
    );
  return <Library key={kind} {...shared} collection={nozzles} nameOf={describeNozzle} />;
}
