import fc from 'fast-check';
import {readAddress} from './address';

test.each([
  ['192.168.4.1', '192.168.4.1'],
  [' 192.168.4.1 : 8080\u00a0', '192.168.4.1:8080'],
  ['192,168,4,1', '192.168.4.1'],
  ['192. 168. 4. 1', '192.168.4.1'],
  ['192.168.004.010', '192.168.4.10'],
  ['１９２．１６８．４．１', '192.168.4.1'],
  ['HTTP://Sampler-7.local:080/', 'sampler-7.local:80'],
  ['localhost:15260', 'localhost:15260'],
])('%s is %s', (text, host) => expect(readAddress(text)).toEqual({host}));

test.each([
  ['', 'Enter an address'],
  ['192.168.4', 'four numbers'],
  ['3232236545', 'four numbers'],
  ['192.168.4.256', '0 to 255'],
  ['192.168.4.1:0', 'port is 1 to'],
  ['192.168.4.1:65536', 'port is 1 to'],
  ['https://192.168.4.1', 'plain HTTP'],
  ['192.168.4.1/status', 'Enter an address'],
  ['user@192.168.4.1', 'Enter an address'],
  ['0x7f.1', 'Enter an address'],
  ['a'.repeat(300), 'Too long'],
])('“%s” is refused', (text, message) =>
  expect(readAddress(text).problem.message).toMatch(message),
);

test('an accepted address means the same host to a URL, and reads back as itself', () => {
  const piece = fc.constantFrom(
    '1',
    '010',
    '255',
    '.',
    '.1',
    '.1.1.1',
    ',',
    ':',
    'a',
    'x',
    '0',
    '-',
    '/',
    '@',
    '#',
    ' ',
  );
  fc.assert(
    fc.property(fc.array(piece, {maxLength: 6}), pieces => {
      const {host, problem} = readAddress(pieces.join(''));
      if (!host) return expect(problem.message).toMatch(/\.$/);
      expect(new URL(`http://${host}/`).hostname).toBe(host.split(':')[0]);
      expect(readAddress(host)).toEqual({host});
    }),
    {seed: 15259, numRuns: 2000},
  );
});
