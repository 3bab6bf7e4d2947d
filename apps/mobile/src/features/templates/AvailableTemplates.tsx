import type { Template } from '@airfield/domain/templates/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { NoTemplates } from './NoTemplates.tsx';
import { useAvailableTemplates } from './queries.ts';

interface AvailableTemplatesProps {
  title: string;
  children: (templates: Template[]) => ReactElement;
}

/** Returns the id to preselect when there is nothing else to choose. */
export function getOnlyTemplateId(templates: Template[]): string | undefined {
  return templates.length === 1 ? templates[0]?.id : undefined;
}

/** Renders a screen that needs at least one template, or explains why it cannot. */
export function AvailableTemplates({ title, children }: AvailableTemplatesProps): ReactElement {
  const state = useAvailableTemplates();
  if (state.status !== 'ready') return <FallbackScreen title={title} state={state} />;
  if (state.data.length > 0) return children(state.data);
  return (
    <Screen title={title} variant="form">
      <ScrollContent>
        {/* The new template's screen offers to schedule and start it, so this screen leaves the stack. */}
        <NoTemplates openRoute={router.replace} />
      </ScrollContent>
    </Screen>
  );
}
