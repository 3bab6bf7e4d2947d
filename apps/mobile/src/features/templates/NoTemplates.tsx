import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StarterSheet } from './StarterSheet.tsx';

export function NoTemplates(): ReactElement {
  const canWrite = usePermission('template:write');
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <EmptyState
        icon={ClipboardList}
        title="No templates yet"
        message={
          canWrite
            ? 'Every inspection follows a template. Start from the daily self-inspection, or build your own.'
            : 'Every inspection follows a template. Ask a manager to add one.'
        }
        action={canWrite && { label: 'Add a template', onPress: () => setIsChoosing(true) }}
      />
      {isChoosing && <StarterSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
