import type { ReactElement } from 'react';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { ContactForm } from './ContactForm.tsx';
import { LeaseForm } from './LeaseForm.tsx';
import { PropertyForm } from './PropertyForm.tsx';
import { contactCollection, leaseCollection, propertyCollection } from './queries.ts';

export function NewContactScreen(): ReactElement {
  return (
    <PermissionGuard title="New contact" permission="directory:write">
      <ContactForm />
    </PermissionGuard>
  );
}

export function EditContactScreen(): ReactElement {
  return (
    <RouteRecord collection={contactCollection}>{(contact) => <ContactForm contact={contact} />}</RouteRecord>
  );
}

export function NewPropertyScreen(): ReactElement {
  return (
    <PermissionGuard title="New property" permission="directory:write">
      <PropertyForm />
    </PermissionGuard>
  );
}

export function EditPropertyScreen(): ReactElement {
  return (
    <RouteRecord collection={propertyCollection}>
      {(property) => <PropertyForm property={property} />}
    </RouteRecord>
  );
}

export function NewLeaseScreen(): ReactElement {
  return (
    <PermissionGuard title="New lease" permission="directory:write">
      <LeaseForm />
    </PermissionGuard>
  );
}

export function EditLeaseScreen(): ReactElement {
  return <RouteRecord collection={leaseCollection}>{(lease) => <LeaseForm lease={lease} />}</RouteRecord>;
}
