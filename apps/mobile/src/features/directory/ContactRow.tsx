import type { Contact } from '@airfield/domain/directory/schemas';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SPACING } from '../../ui/theme.ts';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { callContact, emailContact } from './contactLinks.ts';

export const ContactRow = memo(function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const { id, name, role, phone, email } = contact;
  return (
    <Row gap="xxs" style={{ paddingRight: SPACING.xs }}>
      <Column fill>
        <ListRow
          title={name}
          subtitle={role || phone || email}
          leading={<Avatar name={name} />}
          trailing={<SyncBadge recordId={id} />}
          onPress={() => router.push(`/contacts/${id}`)}
        />
      </Column>
      {phone ? (
        <IconButton
          icon={Phone}
          label={`Call ${name}`}
          color="primary"
          onPress={() => callContact(contact)}
        />
      ) : null}
      {email && !phone ? (
        <IconButton
          icon={Mail}
          label={`E-mail ${name}`}
          color="primary"
          onPress={() => emailContact(contact)}
        />
      ) : null}
    </Row>
  );
});
