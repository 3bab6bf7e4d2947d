import { INSPECTION_TYPE_LABELS, type Template } from '@airfield/domain/templates/schemas';
import { sortBy } from 'es-toolkit/array';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';

export const templateCollection: Collection<Template> = {
  entity: 'template',
  permission: 'template:read',
  activeSet: ALL_RECORDS,
  getTitle: (template) => template.name,
  hasForm: true,
  fields: {
    name: { label: 'Name' },
    inspectionType: { label: 'Inspection type', format: INSPECTION_TYPE_LABELS },
    part139: { label: 'Part 139' },
    fields: { label: 'Fields' },
    isArchived: { label: 'Archived' },
  },
};

/** Returns the templates by name, with the archived ones last. */
export function useAllTemplates(): LoadState<Template[]> {
  return mapLoadState(useActiveRecords(templateCollection), (templates) =>
    sortBy(templates, ['isArchived', (template) => template.name.toLowerCase()]),
  );
}

export function useAvailableTemplates(): LoadState<Template[]> {
  return mapLoadState(useAllTemplates(), (templates) => templates.filter(({ isArchived }) => !isArchived));
}
