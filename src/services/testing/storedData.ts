import fixture from '../storage/testing/format-1.json';

export const asTexts = stored =>
  Object.fromEntries(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));

/** What the first release stored after a day's work. It never changes: a new format gets a new fixture. */
export const format1 = () => ({values: asTexts(fixture.values), texts: asTexts(fixture.files)});

export async function allRecords(collection) {
  const stored = await collection.readMany(collection.summaries.map(({id}) => id));
  return stored.map(({record}) => record);
}

/** Lets work that nobody waits for finish. */
export const idle = () => new Promise(resolve => setTimeout(resolve));

/** Makes the calls `names` of a store fail whenever `fails(n)` holds for the nth of them. */
export function failing(store, names, fails, message = 'disk') {
  const counter = {calls: 0};
  for (const name of names) {
    const real = store[name];
    store[name] = (...args) =>
      fails(counter.calls++) ? Promise.reject(new Error(message)) : real(...args);
  }
  return counter;
}

export const WRITES = ['setItem', 'setMany'];
