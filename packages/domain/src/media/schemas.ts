import { z } from 'zod';
import { entitySchema } from '../records/entities.ts';
import { idSchema, instantSchema } from '../records/schemas.ts';

const MAX_FILE_NAME_LENGTH = 255;

/** The entities whose records list their `media`. */
const mediaEntitySchema = entitySchema.extract([
  'task',
  'discrepancy',
  'inspection',
  'work_order',
  'asset',
  'part',
  'terminal_map',
  'wildlife_event',
  'hazard',
  'fod_report',
  'lease',
  'property',
  'species',
]);
export type MediaEntity = z.infer<typeof mediaEntitySchema>;

/** What is known of a file both before and after its upload. */
const mediaFileSchema = z.object({
  id: idSchema,
  kind: z.enum(['photo', 'video', 'file']),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  durationMs: z.int().nullable(),
  /** True for every photo, and for a video whose uploader supplied a frame. */
  hasThumbnail: z.boolean(),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;
export type MediaKind = MediaFile['kind'];

/** The value of a form field that holds picked files. */
export const mediaFilesSchema = z.array(mediaFileSchema);

export const mediaSchema = mediaFileSchema.extend({
  key: z.string(),
  /** A photo's size in pixels, after EXIF rotation. */
  width: z.int().nullable(),
  height: z.int().nullable(),
  createdAt: instantSchema,
  createdBy: idSchema,
});
export type Media = z.infer<typeof mediaSchema>;

export const uploadQuerySchema = z
  .object({
    entity: mediaEntitySchema.optional(),
    entityId: idSchema.optional(),
    fileName: z.string().trim().min(1).max(MAX_FILE_NAME_LENGTH).default('Attachment'),
    durationMs: z.coerce.number().pipe(z.int32().nonnegative()).optional(),
  })
  .refine(({ entity, entityId }) => (entity === undefined) === (entityId === undefined), {
    path: ['entityId'],
    error: 'Give both entity and entityId, or neither.',
  });
export type UploadQuery = z.infer<typeof uploadQuerySchema>;
