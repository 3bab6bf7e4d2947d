import type { HandoverNote } from '@airfield/domain/wildlife/handoverSchemas';
import type { WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import type { GeneratedAlways } from 'kysely';
import type { RecordTable } from '../../database/columns.ts';

export interface WildlifeEventRow extends Omit<WildlifeEvent, 'comments' | 'media'> {
  lat: number | null;
  lng: number | null;
  importKey: string | null;
}

export interface WildlifeTables {
  wildlifeEvents: RecordTable<WildlifeEventRow, 'custom' | 'customFields'> & {
    meetsAssessmentTrigger: GeneratedAlways<boolean>;
  };
  handoverNotes: RecordTable<HandoverNote>;
}
