import stableJson from 'fast-json-stable-stringify';
import {v5 as uuidFromName} from 'uuid';

const NAMESPACE = '6f1d0a52-7c0e-4b53-9a54-15259e13284a';

/** The same on every phone and at every import, which is why importing twice changes nothing. */
export function derivedId(...from: unknown[]): string {
  return uuidFromName(stableJson(from), NAMESPACE);
}

/** An id becomes part of a storage key, so any but a short and plain one is replaced. */
export function safeId(id: string): string {
  return /^[0-9a-z-]{1,64}$/i.test(id) ? id : derivedId(id);
}

/** Whatever the order of their keys. */
export function isEqual(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b) || stableJson(a) === stableJson(b);
}
