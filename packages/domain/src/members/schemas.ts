import { z } from 'zod';
import { emailSchema } from '../accounts/schemas.ts';
import { nameSchema, recordSchema, versionSchema } from '../records/schemas.ts';

export const ROLES = ['manager', 'supervisor', 'maintenance', 'field'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  manager: 'Manager',
  supervisor: 'Supervisor',
  maintenance: 'Maintenance',
  field: 'Field staff',
};

export const SCOPES = ['airfield', 'non_airfield'] as const;
export const scopeSchema = z.enum(SCOPES);
export type Scope = z.infer<typeof scopeSchema>;

export const SCOPE_LABELS: Record<Scope, string> = { airfield: 'Airfield', non_airfield: 'Non-airfield' };

/** What one user may do at one airport. */
export interface Membership {
  userId: string;
  role: Role;
  scopes: Scope[];
}

/** A member's `id` is their user id. */
export const memberSchema = recordSchema.extend({
  name: z.string(),
  role: roleSchema,
  scopes: z.array(scopeSchema),
  isActive: z.boolean(),
  /** True until the member has set a password. */
  isInvited: z.boolean(),
  /** Null unless a manager asks. */
  email: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberAccessSchema = z.object({
  role: roleSchema,
  scopes: z.array(scopeSchema).min(1, 'Choose at least one.').max(SCOPES.length),
});

export const invitationSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  ...memberAccessSchema.shape,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const memberPatchSchema = memberAccessSchema
  .partial()
  .extend({ version: versionSchema, isActive: z.boolean().optional() });
export type MemberPatch = z.infer<typeof memberPatchSchema>;
