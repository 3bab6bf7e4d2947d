import type { ReactElement } from 'react';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { ContactForm } from './ContactForm.tsx';
import { contactCollection } from './queries.ts';

export function EditContactScreen(): ReactElement {
  return (
    <RouteRecord collection={contactCollection}>{(contact) => <ContactForm contact={contact} />}</RouteRecord>
  );
}
