import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StarterSheet } from './StarterSheet.tsx';

export function NoTemplates({
  openRoute = router.push,
}: {
  openRoute?: (route: string) => void;
}): ReactElement {
  const canWrite = usePermission('template:write');
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <EmptyState
        icon={ClipboardList}
        title="No templates yet"
        message={
          canWrite
            ? 'Inspections follow a template. Pick a ready-made one, or build your own.'
            : 'Inspections follow a template. Ask a manager to add one.'
        }
        action={canWrite && { label: 'Add a template', onPress: () => setIsChoosing(true) }}
      />
      {isChoosing && <StarterSheet openRoute={openRoute} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
