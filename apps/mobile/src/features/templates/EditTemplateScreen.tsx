import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { templateCollection } from './queries.ts';
import { TemplateForm } from './TemplateForm.tsx';

export function EditTemplateScreen(): ReactElement {
  return (
    <RouteRecord collection={templateCollection} permission="template:write">
      {(template) => (
        <TemplateForm draftKey={`template:${template.id}`} defaultValues={template} template={template} />
      )}
    </RouteRecord>
  );
}
