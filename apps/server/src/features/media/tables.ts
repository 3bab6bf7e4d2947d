import type { Media } from '@airfield/domain/media/schemas';
import type { Generated } from 'kysely';

export type MediaRow = Media & { recordId: string | null };

export interface MediaTables {
  media: MediaRow & { airportId: string; sequenceNumber: Generated<number> };
  deletedMedia: { key: string };
}
