import { z } from 'zod/v3';

import { createTextSchema, localDateSchema, ratingSchema } from './fields';
import { recordBaseSchema, type RecordBase } from './record';

/** The editor accepts no further text beyond this length. */
export const MAX_DUMP_TEXT_LENGTH = 50_000;

/** Stored limits exceed the editor's, because a merge keeps the text of two devices. */
export const MAX_STORED_DUMP_TEXT_LENGTH = 110_000;
export const MAX_STORED_DUMP_BODY_LENGTH = 400_000;

export const dumpSchema = recordBaseSchema
  .extend({
    localDate: localDateSchema,
    body: createTextSchema(MAX_STORED_DUMP_BODY_LENGTH),
    plainText: createTextSchema(MAX_STORED_DUMP_TEXT_LENGTH),
    mood: ratingSchema.nullable(),
    wordCount: z.number().int().min(0),
    /** The server revision that this text is based on; 0 before the first upload. */
    revision: z.number().int().min(0),
  })
  .refine((dump) => dump.id === dump.localDate, {
    path: ['id'],
    message: 'id must equal localDate',
  });

export type Dump = z.infer<typeof dumpSchema>;
export type DumpText = Pick<Dump, 'body' | 'plainText' | 'wordCount'>;

export function isDump(document: RecordBase): document is Dump {
  return 'body' in document;
}
