import {execFileSync} from 'node:child_process';

function ask(script, args, input?) {
  const path = `src/services/export/testing/${script}`;
  return JSON.parse(execFileSync(process.execPath, [path, ...args], {input, encoding: 'utf8'}));
}

/** Each page's text on one line, its size, and how far right its text reaches, in points. */
export const readPdf = bytes => ask('pdfText.mjs', [], bytes);

export const readFont = path => ask('fontFacts.mjs', [path]);
