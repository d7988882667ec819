import {z} from 'zod';
import {describeSize, type Section, type Size} from '../sampling';
import {mm, withoutNoise} from '../text/numbers';
import {nameSchema, textsOf, textsSchema, type FormReader} from '../input/form';
import {
  numberSchema,
  optionalNumbers,
  QUANTITIES,
  SECTION_FIELDS,
  SECTION_OPTION_FIELDS,
} from '../input/quantities';
import {choiceOf, confirmed, isConfirmed, otherMeanings} from '../input/typedNumber';

const MOST_SIDE_RATIO = 20;

function isTooFlat(size: Size): boolean {
  if (size.shape === 'circular') return false;
  const {widthMm, depthMm} = size;
  return Math.max(widthMm, depthMm) > withoutNoise(MOST_SIDE_RATIO * Math.min(widthMm, depthMm));
}

export const shapeSchema = z.enum(['circular', 'rectangular']);

const run = {
  upstreamStraightMm: numberSchema('upstreamStraightMm'),
  downstreamStraightMm: numberSchema('downstreamStraightMm'),
  ...optionalNumbers(SECTION_OPTION_FIELDS),
  endsAtOutlet: z.boolean().optional(),
  portsOnBothSides: z.boolean().optional(),
};

export const sectionSchema = z.discriminatedUnion('shape', [
  z.object({shape: z.literal('circular'), diameterMm: numberSchema('diameterMm'), ...run}),
  z
    .object({
      shape: z.literal('rectangular'),
      widthMm: numberSchema('widthMm'),
      depthMm: numberSchema('depthMm'),
      ...run,
    })
    .refine(size => !isTooFlat(size)),
]);

/** Where a calculation's copy came from. Without an id, its values were copied for good. */
export const originSchema = z.object({libraryId: z.string().optional(), name: nameSchema});
export type Origin = z.infer<typeof originSchema>;

export function describeOrigin({name, libraryId}: Origin): string {
  return libraryId === undefined ? `${name} (copied values)` : name;
}

export function describeDuct(size: Size, origin?: Origin): string {
  return origin ? `${describeOrigin(origin)} · ${describeSize(size)}` : describeSize(size);
}

export type SectionField = (typeof SECTION_FIELDS)[number];
type SectionNumbers = Partial<Record<SectionField, number>>;

type Compared = SectionNumbers & Pick<Section, 'portsOnBothSides'>;

/** The same numbers and ports. The answer about the outlet counts only through the distance that it sets. */
export function isSameSection(a: Compared, b: Compared): boolean {
  return (
    SECTION_FIELDS.every(field => a[field] === b[field]) &&
    Boolean(a.portsOnBothSides) === Boolean(b.portsOnBothSides)
  );
}

export const sectionFormSchema = z.object({
  shape: shapeSchema,
  texts: textsSchema(SECTION_FIELDS),
  endsAtOutlet: z.boolean().optional(),
  portsOnBothSides: z.boolean().optional(),
});
export type SectionForm = z.infer<typeof sectionFormSchema>;

/** A straight run cannot go on past the outlet. */
function outletIsTooNear({
  distanceToOutletMm = Infinity,
  downstreamStraightMm = 0,
}: SectionNumbers): boolean {
  return distanceToOutletMm < downstreamStraightMm;
}

/** The form for a stored section, which is not questioned again, or an empty one. */
export function sectionForm(section?: Section): SectionForm {
  const texts = textsOf(SECTION_FIELDS, section ?? {});
  if (section && outletIsTooNear(section))
    texts.distanceToOutletMm = confirmed(texts.distanceToOutletMm);
  return {
    shape: section?.shape ?? 'circular',
    texts,
    endsAtOutlet: section?.endsAtOutlet,
    portsOnBothSides: section?.portsOnBothSides,
  };
}

/** Yes makes the downstream length the outlet distance; taking it back clears that distance. */
export function answerRunEnd(form: SectionForm, endsAtOutlet: boolean | undefined): SectionForm {
  const otherwise = form.endsAtOutlet ? '' : form.texts.distanceToOutletMm;
  const distanceToOutletMm = endsAtOutlet ? form.texts.downstreamStraightMm : otherwise;
  return {...form, endsAtOutlet, texts: {...form.texts, distanceToOutletMm}};
}

/** After a Yes, the outlet distance follows the downstream length until it is typed over. */
export function typeInSection(form: SectionForm, field: SectionField, text: string): SectionForm {
  const typed = {...form, texts: {...form.texts, [field]: text}};
  if (!form.endsAtOutlet) return typed;
  return field === 'distanceToOutletMm'
    ? {...typed, endsAtOutlet: undefined}
    : answerRunEnd(typed, true);
}

export function readSize(reader: FormReader, {shape, texts}: SectionForm): Size | undefined {
  if (shape === 'circular') {
    const diameterMm = reader.required('diameterMm', texts.diameterMm);
    return diameterMm === undefined ? undefined : {shape, diameterMm};
  }
  const widthMm = reader.required('widthMm', texts.widthMm);
  const depthMm = reader.required('depthMm', texts.depthMm);
  if (widthMm === undefined || depthMm === undefined) return undefined;
  const size = {shape, widthMm, depthMm};
  if (!isTooFlat(size)) return size;
  return reader.refuse('depthMm', QUANTITIES.depthMm.label, {
    message: `One side can be at most ${MOST_SIDE_RATIO} times the other.`,
  });
}

function readOutlet(
  reader: FormReader,
  text: string,
  downstreamStraightMm = 0,
): number | undefined {
  const distanceToOutletMm = reader.optional('distanceToOutletMm', text);
  if (distanceToOutletMm === undefined) return undefined;
  if (isConfirmed(text) || !outletIsTooNear({distanceToOutletMm, downstreamStraightMm}))
    return distanceToOutletMm;

  const quantity = QUANTITIES.distanceToOutletMm;
  const asTyped = choiceOf(distanceToOutletMm, quantity);
  const inOtherUnits = otherMeanings(distanceToOutletMm, quantity)
    .filter(({value}) => value >= downstreamStraightMm)
    .map(({value}) => choiceOf(value, quantity));
  return reader.refuse('distanceToOutletMm', quantity.label, {
    message: `The outlet, at ${mm(distanceToOutletMm)}, is nearer than the downstream straight length of ${mm(downstreamStraightMm)}. Both are measured from the ports. Is that right?`,
    choices: [...inOtherUnits, {...asTyped, text: confirmed(asTyped.text)}],
    unfinished: distanceToOutletMm * 10 <= quantity.max,
  });
}

export function readSection(reader: FormReader, form: SectionForm): Section | undefined {
  const {texts, endsAtOutlet, portsOnBothSides} = form;
  const problemsBefore = reader.problems.size;
  const size = readSize(reader, form);
  const upstreamStraightMm = reader.required('upstreamStraightMm', texts.upstreamStraightMm);
  const downstreamStraightMm = reader.required('downstreamStraightMm', texts.downstreamStraightMm);
  const optional: SectionNumbers = {};
  for (const field of SECTION_OPTION_FIELDS) {
    if (field !== 'distanceToOutletMm') optional[field] = reader.optional(field, texts[field]);
    else if (endsAtOutlet) optional[field] = downstreamStraightMm;
    else optional[field] = readOutlet(reader, texts[field], downstreamStraightMm);
  }
  if (!size || upstreamStraightMm === undefined || downstreamStraightMm === undefined)
    return undefined;
  if (reader.problems.size > problemsBefore) return undefined;
  return {
    ...optional,
    ...size,
    upstreamStraightMm,
    downstreamStraightMm,
    endsAtOutlet,
    portsOnBothSides,
  };
}
