import { canAcknowledgeNote } from '@airfield/domain/wildlife/handoverRules';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useMembership } from '../../../sync/airportContext.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Toolbar } from '../../../ui/Screen.tsx';
import { useMemberNames } from '../../members/queries.ts';
import { useHandoverNotes } from './queries.ts';

/** Leads to the latest handover note while the user can acknowledge it. */
export function HandoverBanner(): ReactElement | null {
  const { userId } = useMembership();
  const getMemberName = useMemberNames();
  const note = useHandoverNotes().data?.[0];
  if (!note || !canAcknowledgeNote(note, userId)) return null;

  return (
    <Toolbar>
      <Banner
        icon={NotebookPen}
        tone="warning"
        message={`Handover from ${getMemberName(note.authorId) ?? 'a colleague'}`}
        onPress={() => router.push(`/handover-notes/${note.id}`)}
      />
    </Toolbar>
  );
}
