import type { BaseRecord } from '@airfield/domain/records/schemas';
import type { Generated } from 'kysely';

/**
 * The Kysely type of a table created with `like record_columns`. `Fields` are the record's stored fields,
 * and `DefaultedField` names those that have a column default.
 */
export type RecordTable<Fields, DefaultedField extends keyof Fields = never> = { airportId: string } & {
  [Field in keyof (Fields & BaseRecord)]: Field extends DefaultedField | keyof BaseRecord
    ? Generated<(Fields & BaseRecord)[Field]>
    : (Fields & BaseRecord)[Field];
};
