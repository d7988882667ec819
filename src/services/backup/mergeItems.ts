import {copyName} from '../calculation/inlineValues';
import type {OpenEditor} from '../editor/openEditor';
import {describeInstrument, type Instrument} from '../instruments/instrument';
import {isSameInstrument} from '../instruments/messages';
import type {LibraryItem} from '../library/items';
import type {Preferences} from '../settings/preferences';
import {withItem} from '../storage/collection';
import type {ItemEntry} from './entries';
import type {Finding} from './finding';
import {derivedId, isEqual, safeId} from './ids';
import type {Relation} from './relations';
import type {Items, ItemType} from './store';

/** `taken` is added, or replaces the item with its id. */
type Merged<T> = {relation: Relation; name: string; taken?: T};

const valuesOf = (item: LibraryItem): object => ({...item, updatedAt: undefined});
const nameOf = (item: LibraryItem): string => ('label' in item ? item.label : item.name);

/** An item has no history. Only one that was never edited is known to be the older. */
function mergeLibraryItem<T extends LibraryItem>(incoming: T, items: readonly T[]): Merged<T> {
  const name = nameOf(incoming);
  const local = items.find(({id}) => id === incoming.id);
  if (!local) {
    const isCopyOfOwn = items.some(
      item => item.updatedAt === incoming.updatedAt && derivedId(valuesOf(item)) === incoming.id,
    );
    return isCopyOfOwn ? {relation: 'same', name} : {relation: 'new', name, taken: incoming};
  }
  if (isEqual(valuesOf(incoming), valuesOf(local))) return {relation: 'same', name};
  const isEdited = (item: T): boolean => item.updatedAt !== item.createdAt;
  if (isEdited(local) && !isEdited(incoming)) return {relation: 'older', name};
  if (isEdited(incoming) && !isEdited(local)) return {relation: 'newer', name, taken: incoming};
  const id = derivedId(valuesOf(incoming));
  if (items.some(item => item.id === id)) return {relation: 'same', name};
  const renamed = 'label' in incoming ? {label: copyName(name)} : {name: copyName(name)};
  return {relation: 'diverged', name, taken: {...incoming, ...renamed, id}};
}

/** An instrument that is paired here keeps the address at which this phone reaches it. */
function mergeInstrument(incoming: Instrument, items: readonly Instrument[]): Merged<Instrument> {
  const name = describeInstrument(incoming);
  if (items.some(item => isSameInstrument(item, incoming))) return {relation: 'same', name};
  const id = items.some(item => item.id === incoming.id) ? derivedId(incoming) : incoming.id;
  return {relation: 'new', name, taken: {...incoming, id}};
}

/** Only fills in what this phone has not set. */
function mergePreferences(
  incoming: Preferences,
  [own]: readonly Preferences[],
): Merged<Preferences> {
  const set = Object.entries(own ?? {}).filter(([, value]) => value !== undefined);
  const taken = {...incoming, ...Object.fromEntries(set)};
  return isEqual(taken, own ?? {id: incoming.id})
    ? {relation: 'same', name: ''}
    : {relation: 'new', name: '', taken};
}

/** A draft gets another id each time that it is opened, so it is known by what was typed. */
function mergeDraft(incoming: OpenEditor, items: readonly OpenEditor[]): Merged<OpenEditor> {
  const id = safeId(incoming.draft.id);
  const draft = {...incoming.draft, id};
  const {name} = draft;
  const copyId = derivedId(draft);
  if (items.some(item => item.id === copyId || isEqual({...item.draft, step: draft.step}, draft)))
    return {relation: 'same', name};
  const opened = {...incoming.opened, id};
  return {
    relation: items.some(item => item.draft.id === id) ? 'diverged' : 'new',
    name,
    taken: {...incoming, id: copyId, draft, opened, isLeft: true},
  };
}

const MERGES: {
  [Type in ItemType]: (incoming: Items[Type], items: readonly Items[Type][]) => Merged<Items[Type]>;
} = {
  ducts: mergeLibraryItem,
  pitots: mergeLibraryItem,
  nozzles: mergeLibraryItem,
  instruments: mergeInstrument,
  preferences: mergePreferences,
  editor: mergeDraft,
};

export function mergeItem<Type extends ItemType>(
  {type, item}: ItemEntry<Type>,
  items: readonly Items[Type][],
): {items: readonly Items[Type][]; finding: Finding} {
  const {relation, name, taken} = MERGES[type](item, items);
  return {items: taken ? withItem(items, taken) : items, finding: {type, relation, name}};
}
