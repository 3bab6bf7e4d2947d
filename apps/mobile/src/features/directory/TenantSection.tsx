import { joinDetails } from '@airfield/domain/text/format';
import type { ReactElement } from 'react';
import { useRecord } from '../../sync/useRecord.ts';
import { Card } from '../../ui/Card.tsx';
import { Section } from '../../ui/Section.tsx';
import { ContactRow } from './ContactRow.tsx';
import { contactCollection } from './queries.ts';

export function TenantSection({ contactId }: { contactId: string | null }): ReactElement | null {
  const { data: contact } = useRecord(contactCollection, contactId);
  if (!contact) return null;
  return (
    <Section title={joinDetails('Tenant', contact.org)}>
      <Card>
        <ContactRow contact={contact} />
      </Card>
    </Section>
  );
}
