import type {KeyValueStore} from '../platform/types';

export function memoryStore(values: Record<string, string>): KeyValueStore {
  return {
    getItem: async key => values[key] ?? null,
    setItem: async (key, text) => void (values[key] = text),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values[key] ?? null])),
    setMany: async entries => void Object.assign(values, entries),
    removeMany: async keys => keys.forEach(key => Reflect.deleteProperty(values, key)),
    getAllKeys: async () => Object.keys(values),
  };
}
