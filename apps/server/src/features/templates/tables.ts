import type { Template } from '@airfield/domain/templates/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface TemplateTables {
  templates: RecordTable<Template, 'part139'>;
}
