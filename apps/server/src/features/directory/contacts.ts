import type { Contact, ContactPatch, NewContact } from '@airfield/domain/directory/schemas';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import { assertVersion } from '@airfield/domain/records/rules';
import type { AirportContext, WriteContext } from '../../database/context.ts';
import { isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { requireRow } from '../../database/rows.ts';
import { deleteRecord } from '../records/deleteRecord.ts';
import { assertNoLeases } from './leaseQueries.ts';

export function listContacts(
  { database, airportId }: AirportContext,
  query: PageQuery,
): Promise<Page<Contact>> {
  const contacts = database.selectFrom('contacts').selectAll().where('airportId', '=', airportId);
  return fetchPage(contacts, query, { columns: ['name', 'id'], direction: 'asc' });
}

export async function getContact(context: AirportContext, id: string): Promise<Contact> {
  const contact = await context.database
    .selectFrom('contacts')
    .selectAll()
    .where(isRecord(context, id))
    .executeTakeFirst();
  return requireRow(contact, 'contact', id);
}

export function createContact({ database, airportId }: WriteContext, input: NewContact): Promise<Contact> {
  return database
    .insertInto('contacts')
    .values({ ...input, airportId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function editContact(context: WriteContext, id: string, patch: ContactPatch): Promise<Contact> {
  await lockRow(context, 'contacts', id);
  assertVersion(await getContact(context, id), patch.version);

  return context.database
    .updateTable('contacts')
    .set(patch)
    .where(isRecord(context, id))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteContact(context: WriteContext, id: string): Promise<void> {
  await assertNoLeases(context, 'tenantContactId', id);
  await deleteRecord(context, 'contacts', await getContact(context, id));
}
