import {checksum} from './checksum';

// FNV-1a's published 32-bit test vectors.
test.each([
  ['', 0x811c9dc5],
  ['a', 0xe40c292c],
  ['foobar', 0xbf9cf968],
])('the checksum of “%s”', (text, sum) => expect(checksum(text)).toBe(sum));
