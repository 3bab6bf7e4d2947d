import type { TemplateFields } from '@airfield/domain/templates/schemas';
import { STARTER_TEMPLATES } from '@airfield/domain/templates/starterTemplates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecord } from '../../sync/useRecord.ts';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { templateCollection } from './queries.ts';
import { TemplateForm } from './TemplateForm.tsx';

const BLANK_TEMPLATE: TemplateFields = { name: '', inspectionType: 'regular', part139: false, fields: [] };

/** Starts blank, from the starter at `starterIndex`, or as a duplicate of template `sourceId`. */
export function NewTemplateScreen(): ReactElement {
  const { starterIndex, sourceId } = useLocalSearchParams<{ starterIndex?: string; sourceId?: string }>();
  const source = useRecord(templateCollection, sourceId ?? null);
  if (sourceId && source.status !== 'ready') return <FallbackScreen title="New template" state={source} />;

  const duplicate = source.data && { ...source.data, name: `${source.data.name} (copy)` };
  return (
    <PermissionGuard title="New template" permission="template:write">
      <TemplateForm
        draftKey={`template:new:${sourceId ?? starterIndex ?? 'blank'}`}
        defaultValues={duplicate ?? STARTER_TEMPLATES[Number(starterIndex)]?.template ?? BLANK_TEMPLATE}
      />
    </PermissionGuard>
  );
}
