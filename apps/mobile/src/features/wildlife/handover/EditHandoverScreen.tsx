import type { ReactElement } from 'react';
import { useMembership } from '../../../sync/airportContext.ts';
import { FallbackScreen } from '../../../ui/LoadFallback.tsx';
import { RouteRecord } from '../../records/RouteRecord.tsx';
import { HandoverForm } from './HandoverForm.tsx';
import { handoverNoteCollection } from './queries.ts';

export function EditHandoverScreen(): ReactElement {
  const { userId } = useMembership();
  return (
    <RouteRecord collection={handoverNoteCollection}>
      {(note) =>
        note.authorId === userId ? (
          <HandoverForm note={note} />
        ) : (
          <FallbackScreen title="Edit handover" state={{ status: 'no_access' }} />
        )
      }
    </RouteRecord>
  );
}
