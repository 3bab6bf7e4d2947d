import type { Notam } from '@airfield/domain/notams/schemas';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { NotamRow } from './NotamRow.tsx';

/** Lists another record's NOTAMs. It renders nothing without any. */
export function NotamCard({ notams }: { notams: Notam[] }): ReactElement | null {
  if (notams.length === 0) return null;
  return (
    <Card>
      {notams.map((notam) => (
        <NotamRow key={notam.id} notam={notam} />
      ))}
    </Card>
  );
}
