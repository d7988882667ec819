import {z} from 'zod';
import {draftSchema} from './draft';

/** An editor's contents, stored so that they survive a restart. Each opening of the editor has its own. */
export const openEditorSchema = z.object({
  id: z.string().min(1),
  draft: draftSchema,
  /** The draft as it was opened, to tell whether there are changes. */
  opened: draftSchema,
  /** The saved revision that it was opened from: null for a new calculation, absent in format 1. */
  seenRevision: z.string().nullable().optional(),
  /** The user left it for later, so a restart does not reopen it. */
  isLeft: z.literal(true).optional(),
});
export type OpenEditor = z.infer<typeof openEditorSchema>;
