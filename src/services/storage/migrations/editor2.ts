import {z} from 'zod';
import type {Migration} from './migration';
import {givenNameOf, nozzleOf} from './version1';

const draftSchema = z.looseObject({
  name: z.string(),
  accepted: z.looseObject({size: z.string()}).optional(),
  traverses: z.array(z.looseObject({texts: z.array(z.string())})),
  nozzle: z.looseObject({nearestToMm: z.number().optional()}).optional(),
});
const oldSchema = z.looseObject({draft: draftSchema, opened: draftSchema});

/** Version 1 kept the size as it showed it: "Ø 1,200 mm" or "1,800 × 900 mm". */
function sizeOf(text: string): object {
  const [first, second] = (text.match(/\d[\d,.]*/g) ?? []).map(digits =>
    Number(digits.replace(/,/g, '')),
  );
  return second === undefined
    ? {shape: 'circular', diameterMm: first}
    : {shape: 'rectangular', widthMm: first, depthMm: second};
}

function draftOf({accepted, ...old}: z.infer<typeof draftSchema>): object {
  return {
    ...old,
    givenName: givenNameOf(old.name),
    nozzle: nozzleOf(old.nozzle),
    accepted: accepted ? [{...accepted, size: sizeOf(accepted.size)}] : [],
    traverses: old.traverses.map(({texts, ...grid}, place) => ({
      ...grid,
      rows: texts.map(deltaPPa => ({deltaPPa, turn: place + 1})),
    })),
  };
}

/** An accepted correction is recognised by numbers, and readings become rows. */
export const editor2: Migration = record => {
  const old = oldSchema.parse(record);
  return {...old, draft: draftOf(old.draft), opened: draftOf(old.opened)};
};
