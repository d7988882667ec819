import type {Problem} from '../input/typedNumber';

const MOST_CHARACTERS = 270;
const MOST_PORT = 65_535;
const HOST_NAME = /^([a-z\d]([a-z\d-]*[a-z\d])?\.)*(?!0x)[a-z]([a-z\d-]*[a-z\d])?$/;
const FORM_ADVICE = 'Enter an address such as 192.168.4.1 or 192.168.4.1:8080.';

type Address = {host?: string; problem?: Problem};

const refuse = (message: string, unfinished?: boolean): Address => ({
  problem: {message, unfinished},
});

function readName(name: string): Address {
  if (!/^[\d.,]*$/.test(name)) return HOST_NAME.test(name) ? {host: name} : refuse(FORM_ADVICE);
  const parts = name.split(/[.,]/);
  if (parts.length !== 4 || parts.includes(''))
    return refuse('An IP address has four numbers, as in 192.168.4.1.', parts.length <= 4);
  // An instrument's display may show 192.168.004.001, and a URL reads a leading zero as octal.
  const numbers = parts.map(Number);
  return numbers.every(number => number <= 255)
    ? {host: numbers.join('.')}
    : refuse('Each number in an IP address is 0 to 255.');
}

/** Reads an IPv4 address or a host name, with an optional port, as it is typed or pasted. */
export function readAddress(text: string): Address {
  if (text.length > MOST_CHARACTERS) return refuse('Too long to be an address.');
  const typed = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f]/g, '')
    .trim()
    .toLowerCase()
    .replace(/ ?([.,:]) ?/g, '$1');
  if (typed === '') return refuse(FORM_ADVICE, true);
  if (typed.startsWith('https://'))
    return refuse('Instruments use plain HTTP. Leave out “https://”.');
  const [, name, digits] = /^(?:http:\/\/)?([^:/]*)(?::(\d*))?\/?$/.exec(typed) ?? [];
  if (name === undefined) return refuse(FORM_ADVICE);
  const address = readName(name);
  if (!address.host || digits === undefined) return address;
  const port = Number(digits);
  return port >= 1 && port <= MOST_PORT
    ? {host: `${address.host}:${port}`}
    : refuse(`The port is 1 to ${MOST_PORT}.`, digits === '');
}
