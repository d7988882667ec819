import {parseJson} from '../text/json';

/** Where the object that opens at `start` closes. Braces inside strings do not count. */
function endOfObject(text: string, start: number): number {
  const tokens = /"(?:[^"\\]|\\.)*"|[{}]/g;
  tokens.lastIndex = start;
  let depth = 0;
  for (let token = tokens.exec(text); token; token = tokens.exec(text)) {
    if (token[0] === '{') depth += 1;
    if (token[0] === '}') depth -= 1;
    if (depth === 0) return tokens.lastIndex;
  }
  return start;
}

/** The records that are still whole in text that is no longer JSON. Parts of a broken one come too, and fail its schema. */
export function wholeRecordsIn(text: string): unknown[] {
  const records: unknown[] = [];
  const starts = /\{\s*"/g;
  // The first brace opens the envelope.
  starts.lastIndex = 1;
  for (let start = starts.exec(text); start; start = starts.exec(text)) {
    const end = endOfObject(text, start.index);
    const record = parseJson(text.slice(start.index, end));
    if (record === undefined) continue;
    records.push(record);
    starts.lastIndex = end;
  }
  return records;
}
