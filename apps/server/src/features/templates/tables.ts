import type { Template, TemplateFields } from '@airfield/domain/templates/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface TemplateVersion extends TemplateFields {
  templateId: string;
  templateVersion: number;
}

export interface TemplateTables {
  templates: RecordTable<Template, 'inspectionType' | 'part139' | 'isArchived'>;
  templateVersions: TemplateVersion & { airportId: string };
}
