import { leaseFieldsSchema, type LeaseFields } from '@airfield/domain/directory/schemas';
import { nameSchema } from '@airfield/domain/records/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { z } from 'zod';
import { insertRows, updateRows } from '../../../database/bulkRows.ts';
import type { AirportContext } from '../../../database/context.ts';
import { beginBulkWrite } from '../../../database/runTransaction.ts';
import { giveLeaseNotices } from '../../directory/timeBasedRules.ts';
import { convertRows, validateRow, type ImportPlan, type TableImporter } from '../importPlan.ts';
import { describeMatch, matchRecords, selectValues } from '../matchRecords.ts';
import { createNameRegistry, describeNewRecords, type NameRegistry } from '../nameRegistry.ts';
import { createChoiceParser, type RowReader } from '../tables/RowReader.ts';
import { LEASE_FIELDS } from './leaseColumns.ts';

/** Labels the ids that a lease stores in place of the file's names. */
const STORED_FIELDS = {
  ...LEASE_FIELDS,
  propertyId: LEASE_FIELDS.property,
  tenantContactId: LEASE_FIELDS.tenant,
};

type LeaseRow = RowReader<keyof typeof LEASE_FIELDS>;
type LeaseValues = Partial<LeaseFields> & Pick<LeaseFields, 'propertyId' | 'startDate' | 'endDate'>;

interface Registries {
  properties: NameRegistry;
  tenants: NameRegistry;
}

const leaseRowSchema = leaseFieldsSchema
  .omit({ propertyId: true, tenantContactId: true })
  .partial({ number: true, rentCents: true, rentPeriod: true })
  .extend({ property: nameSchema, tenant: z.optional(nameSchema) });

const parseRentPeriod = createChoiceParser<LeaseFields['rentPeriod']>({
  month: 'month',
  monthly: 'month',
  quarter: 'quarter',
  quarterly: 'quarter',
  year: 'year',
  yearly: 'year',
  annual: 'year',
  annually: 'year',
});

/** Without a period cell, a header such as "Annual rent" gives the period. */
function getRentPeriod(row: LeaseRow): LeaseFields['rentPeriod'] | undefined {
  const period = row.getValue('rentPeriod', parseRentPeriod, 'monthly, quarterly or yearly');
  if (period || row.getNumber('rentCents') === undefined) return period;
  return row.getHeader('rentCents')?.split(/[\W_]/).map(parseRentPeriod).find(Boolean) ?? undefined;
}

function convertLease(row: LeaseRow, { properties, tenants }: Registries): LeaseValues {
  const { property, tenant, ...values } = validateRow(row, leaseRowSchema, {
    property: row.getText('property') ?? row.refuseEmptyCell('property'),
    startDate: row.getDate('startDate') ?? row.refuseEmptyCell('startDate'),
    endDate: row.getDate('endDate') ?? row.refuseEmptyCell('endDate'),
    number: row.getText('number'),
    tenant: row.getText('tenant'),
    rentCents: row.getCents('rentCents'),
    rentPeriod: getRentPeriod(row),
  });
  if (values.endDate < values.startDate) row.refuseCell('endDate', 'is before the first day');

  return {
    ...values,
    propertyId: properties.resolveId(property),
    tenantContactId: tenant && tenants.resolveId(tenant),
  };
}

/** A tenant is the contact with that name, or else one at the organization with that name. */
async function loadRegistries({ database, airportId }: AirportContext): Promise<Registries> {
  const properties = await database
    .selectFrom('properties')
    .select(['id', 'name'])
    .where('airportId', '=', airportId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  const contacts = await database
    .selectFrom('contacts')
    .select(['id', 'name', 'org'])
    .where('airportId', '=', airportId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  const organizations = contacts.map(({ id, org }) => ({ id, name: org }));
  return {
    properties: createNameRegistry(properties),
    tenants: createNameRegistry([...organizations, ...contacts]),
  };
}

async function planLeases(context: AirportContext, rows: LeaseRow[]): Promise<ImportPlan> {
  const { properties, tenants } = await loadRegistries(context);
  const leases = await context.database
    .selectFrom('leases')
    .select([
      'id',
      'number',
      'propertyId',
      'tenantContactId',
      'startDate',
      'endDate',
      'rentCents',
      'rentPeriod',
    ])
    .where('airportId', '=', context.airportId)
    .execute();
  const { convertedRows, refusals } = convertRows(rows, 'property', (row) =>
    convertLease(row, { properties, tenants }),
  );
  // One lease number can cover several properties, and several terms at one property.
  const matchedRows = matchRecords(convertedRows, leases, [
    (lease) => [
      lease.propertyId,
      lease.number,
      lease.startDate,
      lease.endDate,
      lease.tenantContactId,
      lease.rentCents,
    ],
    (lease) => [lease.propertyId, lease.number, lease.startDate, lease.tenantContactId],
    (lease) => [lease.propertyId, lease.number, lease.startDate, lease.endDate],
    (lease) => (lease.number ? [lease.propertyId, lease.number] : null),
  ]);
  const namesByRowNumber = new Map(
    rows.map((row) => [row.rowNumber, joinDetails(row.getRawText('property'), row.getRawText('number'))]),
  );

  return {
    results: [
      ...refusals,
      ...matchedRows.map((row) =>
        describeMatch(row, namesByRowNumber.get(row.rowNumber) ?? '', STORED_FIELDS),
      ),
    ],
    notes: [
      ...describeNewRecords(properties, 'property', 'properties'),
      ...describeNewRecords(tenants, 'tenant as a contact', 'tenants as contacts'),
    ],
    async writeRecords() {
      const newLeases = selectValues(matchedRows, 'created').map(
        ({ number = '', rentPeriod = 'month', ...lease }) => ({ ...lease, number, rentPeriod }),
      );
      for (const entity of ['property', 'contact', 'lease'] as const) await beginBulkWrite(context, entity);
      await insertRows(context, 'properties', properties.newRecords);
      await insertRows(context, 'contacts', tenants.newRecords);
      await insertRows(context, 'leases', newLeases);
      await updateRows(context, 'leases', selectValues(matchedRows, 'updated'));
      await giveLeaseNotices(context);
    },
  };
}

export const LEASE_IMPORTER: TableImporter = { fields: LEASE_FIELDS, planRows: planLeases };
