import { contactFieldsSchema } from '@airfield/domain/directory/schemas';
import type { z } from 'zod';
import { insertRows, updateRows } from '../../../database/bulkRows.ts';
import type { AirportContext } from '../../../database/context.ts';
import { beginBulkWrite } from '../../../database/runTransaction.ts';
import { convertRows, validateRow, type ImportPlan, type TableImporter } from '../importPlan.ts';
import { describeMatch, matchRecords, selectValues } from '../matchRecords.ts';
import type { FieldDefinitions } from '../tables/matchColumns.ts';
import type { RowReader } from '../tables/RowReader.ts';

const FIELDS = {
  name: {
    label: 'Name',
    isRequired: true,
    names: ['Name', 'Full name', 'Contact name', 'Display name', 'Contact', 'First name', 'Given name'],
  },
  lastName: { label: 'Last name', names: ['Last name', 'Surname', 'Family name'] },
  org: {
    label: 'Organization',
    names: ['Organization', 'Organisation', 'Organization name', 'Org', 'Company', 'Company name', 'Agency'],
  },
  role: { label: 'Role', names: ['Role', 'Job title', 'Organization title', 'Position', 'Title'] },
  phone: {
    label: 'Phone',
    names: [
      'Phone',
      'Phone number',
      'Telephone',
      'Tel',
      'Business phone',
      'Work phone',
      'Mobile',
      'Mobile phone',
      'Cell',
      'Phone 1 - Value',
    ],
  },
  email: { label: 'E-mail', names: ['E-mail', 'E-mail address', 'Mail', 'E-mail 1 - Value'] },
} satisfies FieldDefinitions;

type ContactRow = RowReader<keyof typeof FIELDS>;

const contactValuesSchema = contactFieldsSchema.partial().required({ name: true });

function getFullName(row: ContactRow): string | undefined {
  const name = row.getText('name');
  const lastName = row.getText('lastName');
  if (!name || !lastName) return name ?? lastName;
  // A file can have the full name as well as the last name.
  return name.includes(` ${lastName}`) || name.startsWith(`${lastName},`) ? name : `${name} ${lastName}`;
}

function convertContact(row: ContactRow): z.infer<typeof contactValuesSchema> {
  const name = getFullName(row) ?? row.refuseEmptyCell('name');
  if (!/[\p{L}\p{N}]/u.test(name)) row.refuseCell('name', 'is not a name');

  return validateRow(row, contactValuesSchema, {
    name,
    org: row.getText('org'),
    role: row.getText('role'),
    phone: row.getText('phone'),
    email: row.getText('email'),
  });
}

async function planContacts(context: AirportContext, rows: ContactRow[]): Promise<ImportPlan> {
  const contacts = await context.database
    .selectFrom('contacts')
    .select(['id', 'name', 'org', 'role', 'phone', 'email'])
    .where('airportId', '=', context.airportId)
    .execute();
  const { convertedRows, refusals } = convertRows(rows, 'name', convertContact);
  const matchedRows = matchRecords(convertedRows, contacts, [
    ({ name, org, role, phone, email }) => [name, org, role, phone, email],
    ({ name, email }) => (email ? [name, email] : null),
    ({ name, phone }) => (phone ? [name, phone] : null),
    ({ name, org }) => [name, org],
  ]);

  return {
    results: [...refusals, ...matchedRows.map((row) => describeMatch(row, row.values.name, FIELDS))],
    notes: [],
    async writeRecords() {
      const newContacts = selectValues(matchedRows, 'created').map(
        ({ id, name, org = '', role = '', phone = '', email = '' }) => ({
          id,
          name,
          org,
          role,
          phone,
          email,
        }),
      );
      await beginBulkWrite(context, 'contact');
      await insertRows(context, 'contacts', newContacts);
      await updateRows(context, 'contacts', selectValues(matchedRows, 'updated'));
    },
  };
}

export const CONTACT_IMPORTER: TableImporter = { fields: FIELDS, planRows: planContacts };
