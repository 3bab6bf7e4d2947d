import type { HandoverNote } from '@airfield/domain/wildlife/handoverSchemas';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement } from 'react';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { RecordList } from '../../../ui/RecordList.tsx';
import { Touchable } from '../../../ui/Touchable.tsx';
import { HandoverSummary } from './HandoverSummary.tsx';
import { useHandoverNotes } from './queries.ts';

const HandoverRow = memo(function HandoverRow({ note }: { note: HandoverNote }): ReactElement {
  return (
    <Touchable onPress={() => router.push(`/handover-notes/${note.id}`)}>
      <HandoverSummary note={note} maxLineCount={3} />
    </Touchable>
  );
});

export function HandoverTab(): ReactElement {
  return (
    <RecordList
      state={useHandoverNotes()}
      renderRow={(note) => <HandoverRow note={note} />}
      hasSeparateCards
      empty={
        <EmptyState
          icon={NotebookPen}
          title="No handover notes yet"
          message="Write one at the end of a patrol. It lists the shift’s sightings and strikes for the next person."
        />
      }
    />
  );
}
