import {
  CUSTOM_FIELD_MODULE_LABELS,
  customFieldModuleSchema,
  type CustomFieldModule,
  type CustomFieldSet,
} from '@airfield/domain/customFields/schemas';
import { getQuestions } from '@airfield/domain/forms/answers';
import { router } from 'expo-router';
import Bird from 'lucide-react-native/icons/bird';
import Bolt from 'lucide-react-native/icons/bolt';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { SyncBadgeOrChevron } from '../sync/SyncBadge.tsx';
import { customFieldSetCollection } from './queries.ts';

const MODULE_ICONS = { wildlife: Bird, hazard: ShieldAlert, fod: Bolt };

function ModuleRow({
  module,
  fieldSets,
}: {
  module: CustomFieldModule;
  fieldSets: CustomFieldSet[];
}): ReactElement {
  const fieldSet = fieldSets.find((candidate) => candidate.module === module);
  const labels = getQuestions(fieldSet?.fields ?? []).map(({ label }) => label);
  return (
    <ListRow
      title={CUSTOM_FIELD_MODULE_LABELS[module]}
      subtitle={labels.join(', ') || 'No custom fields yet'}
      leading={<IconTile icon={MODULE_ICONS[module]} />}
      onPress={() =>
        router.push(
          fieldSet ? `/custom-field-sets/${fieldSet.id}/edit` : `/custom-field-sets/new?module=${module}`,
        )
      }
      trailing={fieldSet && <SyncBadgeOrChevron recordId={fieldSet.id} />}
    />
  );
}

export function CustomFieldSetListScreen(): ReactElement {
  const state = useActiveRecords(customFieldSetCollection);
  return (
    <PermissionGuard title="Custom fields" permission="settings:write">
      <Screen title="Custom fields">
        <ScrollContent onRefresh={state.refetch}>
          <Text color="textSecondary">Add your airport’s own questions to these reports.</Text>
          {state.status === 'ready' ? (
            <Card>
              {customFieldModuleSchema.options.map((module) => (
                <ModuleRow key={module} module={module} fieldSets={state.data} />
              ))}
            </Card>
          ) : (
            <LoadFallback state={state} />
          )}
        </ScrollContent>
      </Screen>
    </PermissionGuard>
  );
}
