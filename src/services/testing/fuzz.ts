import fc from 'fast-check';

function placesIn(value, path = []) {
  const inner = value && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...inner.flatMap(([key, child]) => placesIn(child, [...path, key]))];
}

function withValueAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : {...value}, {
    [key]: withValueAt(value[key], rest, replacement),
  });
}

const oddValue = fc.oneof(
  fc.constantFrom(undefined, null, 0, -1, 0.5, 1e308, 2 ** 53, '', '\ud800', '__proto__', [], {}),
  fc.jsonValue({maxDepth: 2}),
);

/** JSON text with one of its values replaced, or a stretch of it cut out or overwritten. */
export function damaged(text) {
  const json = JSON.parse(text);
  return fc.oneof(
    {
      weight: 3,
      arbitrary: fc
        .tuple(fc.constantFrom(...placesIn(json)), oddValue)
        .map(([path, value]) => JSON.stringify(withValueAt(json, path, value)) ?? ''),
    },
    fc
      .tuple(fc.nat(text.length), fc.nat(text.length), fc.string({maxLength: 3}))
      .map(([at, length, filler]) => text.slice(0, at) + filler + text.slice(at + length)),
  );
}
