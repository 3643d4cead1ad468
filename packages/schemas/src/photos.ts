import { z } from 'zod';
import { editionSchema } from './library';
import { idSchema, instantSchema, optionalTextSchema, TEXT_LIMITS } from './primitives';

/** In the order they are photographed. */
export const FACES = [
  'jacket_front',
  'jacket_spine',
  'jacket_back',
  'bare_front',
  'bare_spine',
  'fore_edge',
  'top_edge',
] as const;
export type Face = (typeof FACES)[number];

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The longer side of each size that is kept, in pixels. */
export const PHOTO_SIDES = { full: 1400, thumb: 480 } as const;

const creditNameSchema = optionalTextSchema(60);
const pixelsSchema = z.int().min(0).max(100_000);

export const photoSchema = z.object({
  copyId: idSchema,
  face: z.enum(FACES),
  /** Null until the upload has finished. */
  storageKey: idSchema.nullable().default(null),
  /** Of the straightened image. */
  width: pixelsSchema.positive(),
  height: pixelsSchema.positive(),
  /** Where the face lay in the original picture, which is not kept. */
  crop: z
    .object({ x: pixelsSchema, y: pixelsSchema, w: pixelsSchema, h: pixelsSchema })
    .nullable()
    .default(null),
  /** Decides which photo shows when two devices have each taken one of a face. */
  takenAt: instantSchema.nullable().default(null),
  shared: z.boolean().default(false),
  creditName: creditNameSchema.default(''),
  /** The server sets these two. The note is a maintainer's reason for rejecting. */
  reviewStatus: z.enum(['private', 'pending', 'approved', 'rejected']).default('private'),
  reviewNote: optionalTextSchema(TEXT_LIMITS.note).default(''),
});

export const photoCreditSchema = z.object({
  creditName: creditNameSchema.min(1, 'Enter the name to credit'),
});

export const uploadReplySchema = z.object({ storageKey: idSchema });

/** What tells one edition from another between readers, whose ids for it differ. */
export const editionQuerySchema = editionSchema
  .pick({ isbn: true, boxId: true, boxName: true })
  .extend({ title: editionSchema.shape.title.default('') });
export type EditionQuery = z.output<typeof editionQuerySchema>;

/** All that others learn of a shared photo. */
export const sharedPhotoSchema = photoSchema
  .pick({ face: true, width: true, height: true, creditName: true })
  .extend({ storageKey: idSchema });
export type SharedPhoto = z.output<typeof sharedPhotoSchema>;

export const communityPhotosSchema = z.object({ photos: z.array(sharedPhotoSchema) });

export const photoItemSchema = z.object({
  kind: z.literal('photo'),
  id: z.string(),
  photo: sharedPhotoSchema,
  edition: editionSchema.pick({ isbn: true, title: true, author: true, boxName: true }),
});
export type PhotoItem = z.output<typeof photoItemSchema>;
