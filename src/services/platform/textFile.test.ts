import fc from 'fast-check';
import * as fs from 'react-native-fs';
import {readText, writeText} from './textFile';

jest.mock('react-native-fs', () => require('./testing/fakeFs').fakeFs());

test('any text is written as UTF-8 and reads back, however long', async () => {
  const texts = fc.tuple(fc.string({unit: 'grapheme'}), fc.constantFrom(1, 3000));
  await fc.assert(
    fc.asyncProperty(texts, async ([piece, times]) => {
      const text = `Δp ${piece}`.repeat(times);
      await writeText('/a', text);
      expect([fs.disk.get('/a'), await readText('/a')]).toEqual([text, text]);
    }),
    {seed: 15259, numRuns: 30},
  );
});

test('the library is never asked to convert', async () => {
  await writeText('/a', 'é');
  await readText('/a');
  expect(fs.writeFile).toHaveBeenLastCalledWith('/a', 'w6k=', 'base64');
  expect(fs.readFile).toHaveBeenLastCalledWith('/a', 'base64');
});

test('a file that is not UTF-8 is refused', async () => {
  fs.disk.set('/a', Buffer.from([0x61, 0xe9, 0x62]));
  await expect(readText('/a')).rejects.toThrow();
});
