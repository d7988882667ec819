/** A device in memory. Its `values` and `texts` can be handed to another, as across a restart. */
export function memoryDevice({values = {}, texts = {}, ...more} = {}) {
  const listeners = [];
  return {
    values,
    texts,
    store: {
      getItem: async key => values[key] ?? null,
      setItem: async (key, text) => void (values[key] = text),
    },
    files: {
      tidy: async () => undefined,
      read: async name => texts[name] ?? Promise.reject(new Error('Its file is missing.')),
      write: async (name, text) => void (texts[name] = text),
      remove: async name => void Reflect.deleteProperty(texts, name),
    },
    wifi: {holdRoute: async () => undefined},
    onForeground: listener => listeners.push(listener),
    returnToForeground: () => listeners.forEach(listener => listener()),
    ...more,
  };
}
