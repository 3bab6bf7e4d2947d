import { z } from 'zod';
import { emailSchema } from '../accounts/schemas.ts';
import { geometrySchema } from '../geometry/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { pageQuerySchema } from '../records/pagination.ts';
import {
  createDateSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  MAX_TITLE_LENGTH,
  nameSchema,
  recordSchema,
  versionSchema,
} from '../records/schemas.ts';

const MAX_RENT_CENTS = 1e12;

const shortTextSchema = createTextSchema(MAX_TITLE_LENGTH);

export const contactFieldsSchema = z.object({
  name: nameSchema,
  org: shortTextSchema,
  role: shortTextSchema,
  phone: shortTextSchema,
  email: shortTextSchema.refine(
    (email) => email === '' || emailSchema.safeParse(email).success,
    'Enter an e-mail address, such as name@airport.org.',
  ),
});
export type ContactFields = z.infer<typeof contactFieldsSchema>;

export const contactSchema = recordSchema.extend(contactFieldsSchema.shape);
export type Contact = z.infer<typeof contactSchema>;

export const newContactSchema = contactFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), name: nameSchema });
export type NewContact = z.infer<typeof newContactSchema>;

export const contactPatchSchema = contactFieldsSchema.partial().extend({ version: versionSchema });
export type ContactPatch = z.infer<typeof contactPatchSchema>;

const leaseStatusSchema = z.enum(['active', 'upcoming', 'ended']);
export type LeaseStatus = z.infer<typeof leaseStatusSchema>;

export const LEASE_STATUS_LABELS: Record<LeaseStatus, string> = {
  active: 'Active',
  upcoming: 'Upcoming',
  ended: 'Ended',
};

export const leaseFieldsSchema = z.object({
  propertyId: z.uuid('Choose a property.').toLowerCase(),
  tenantContactId: idSchema.nullable(),
  startDate: createDateSchema('Choose the first day.'),
  endDate: createDateSchema('Choose the last day.'),
  rentCents: z
    .int()
    .min(0, 'Rent cannot be negative.')
    .max(MAX_RENT_CENTS, 'This rent is too large.')
    .nullable(),
  rentPeriod: z.enum(['month', 'quarter', 'year']),
  number: shortTextSchema,
});
export type LeaseFields = z.infer<typeof leaseFieldsSchema>;

export const RENT_PERIOD_LABELS: Record<LeaseFields['rentPeriod'], string> = {
  month: 'Monthly',
  quarter: 'Quarterly',
  year: 'Yearly',
};

const leaseTermSchema = z.object({
  id: idSchema,
  tenantContactId: idSchema.nullable(),
  startDate: dateSchema,
  endDate: dateSchema,
});
export type LeaseTerm = z.infer<typeof leaseTermSchema>;

export const leaseSchema = recordSchema.extend({
  ...leaseFieldsSchema.shape,
  propertyName: z.string(),
  /** Other leases of the same property that share a day with this one. */
  overlappingLeases: z.array(leaseTermSchema),
  media: z.array(mediaSchema),
});
export type Lease = z.infer<typeof leaseSchema>;

export const newLeaseSchema = leaseFieldsSchema
  .partial()
  .required({ propertyId: true, startDate: true, endDate: true })
  .extend({ id: idSchema.optional() });
export type NewLease = z.infer<typeof newLeaseSchema>;

export const leasePatchSchema = leaseFieldsSchema.partial().extend({ version: versionSchema });
export type LeasePatch = z.infer<typeof leasePatchSchema>;

export const propertyFieldsSchema = z.object({
  name: nameSchema,
  geometry: geometrySchema
    .refine(({ type }) => type.endsWith('Polygon'), 'Draw the outline as a zone.')
    .nullable(),
});
export type PropertyFields = z.infer<typeof propertyFieldsSchema>;

export const propertySchema = recordSchema.extend({
  ...propertyFieldsSchema.shape,
  areaM2: z.number().nullable(),
  leases: z.array(leaseTermSchema),
  media: z.array(mediaSchema),
});
export type Property = z.infer<typeof propertySchema>;

export const newPropertySchema = propertyFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), name: nameSchema });
export type NewProperty = z.infer<typeof newPropertySchema>;

export const propertyPatchSchema = propertyFieldsSchema.partial().extend({ version: versionSchema });
export type PropertyPatch = z.infer<typeof propertyPatchSchema>;

export const propertyQuerySchema = pageQuerySchema.extend({ search: shortTextSchema.optional() });
export type PropertyQuery = z.infer<typeof propertyQuerySchema>;

export const leaseQuerySchema = propertyQuerySchema.extend({
  status: leaseStatusSchema.optional(),
  tenantContactId: idSchema.optional(),
});
export type LeaseQuery = z.infer<typeof leaseQuerySchema>;
