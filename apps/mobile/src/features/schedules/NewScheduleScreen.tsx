import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AvailableTemplates, getOnlyTemplateId } from '../templates/AvailableTemplates.tsx';
import { ScheduleForm } from './ScheduleForm.tsx';

export function NewScheduleScreen(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  return (
    <AvailableTemplates title="New schedule">
      {(templates) => <ScheduleForm templateId={templateId ?? getOnlyTemplateId(templates)} />}
    </AvailableTemplates>
  );
}
