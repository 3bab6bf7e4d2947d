import type { Contact } from '@airfield/domain/directory/schemas';
import { MAX_PAGE_SIZE } from '@airfield/domain/records/pagination';
import { compact, orderBy } from 'es-toolkit/array';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { callContact, emailContact } from './contactLinks.ts';
import { DirectoryRecordScreen } from './DirectoryRecordScreen.tsx';
import { LeaseRow } from './LeaseRow.tsx';
import { contactCollection, leaseCollection } from './queries.ts';

function ContactLeases({ contact }: { contact: Contact }): ReactElement | null {
  const { data: leases = [] } = useRecordHistory(leaseCollection, {
    query: { tenantContactId: contact.id, limit: MAX_PAGE_SIZE },
    matches: (lease) => lease.tenantContactId === contact.id,
  });
  if (leases.length === 0) return null;
  return (
    <Section title="Leases">
      <Card>
        {orderBy(leases, ['endDate'], ['desc']).map((lease) => (
          <LeaseRow key={lease.id} lease={lease} />
        ))}
      </Card>
    </Section>
  );
}

export function ContactScreen(): ReactElement {
  return (
    <RouteRecord collection={contactCollection}>
      {(contact, refetch) => (
        <DirectoryRecordScreen collection={contactCollection} record={contact}>
          <ScrollContent onRefresh={refetch}>
            <Row gap="lg">
              <Avatar name={contact.name} size={64} />
              <Column fill>
                <RecordHeading recordId={contact.id} title={contact.name}>
                  <Text color="textSecondary">{compact([contact.role, contact.org]).join('\n')}</Text>
                </RecordHeading>
              </Column>
            </Row>
            <Card>
              <ListRow
                title="Call"
                subtitle={contact.phone || 'No number recorded'}
                leading={<IconTile icon={Phone} tone={contact.phone ? 'success' : 'neutral'} />}
                onPress={contact.phone ? () => callContact(contact) : undefined}
              />
              <ListRow
                title="E-mail"
                subtitle={contact.email || 'No address recorded'}
                leading={<IconTile icon={Mail} tone={contact.email ? 'primary' : 'neutral'} />}
                onPress={contact.email ? () => emailContact(contact) : undefined}
              />
            </Card>
            <ContactLeases contact={contact} />
          </ScrollContent>
        </DirectoryRecordScreen>
      )}
    </RouteRecord>
  );
}
