import {z} from 'zod';
import {draftSchema} from './draft';

/** The open editor, stored so that it survives a restart. */
export const openEditorSchema = z.object({
  id: z.literal('editor'),
  draft: draftSchema,
  /** The draft as it was opened, to tell whether there are changes. */
  opened: draftSchema,
});
export type OpenEditor = z.infer<typeof openEditorSchema>;
