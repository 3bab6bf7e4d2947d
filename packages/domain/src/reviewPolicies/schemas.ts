import { z } from 'zod';
import { roleSchema, scopeSchema } from '../members/schemas.ts';
import { recordSchema, versionSchema } from '../records/schemas.ts';

export const MAX_REVIEW_STEP_COUNT = 5;

export const reviewRoleSchema = roleSchema.exclude(['field']);
export type ReviewRole = z.infer<typeof reviewRoleSchema>;

export const reviewPolicyFieldsSchema = z.object({
  roles: z
    .array(reviewRoleSchema)
    .min(1, 'Keep at least one step.')
    .max(MAX_REVIEW_STEP_COUNT, `Use at most ${MAX_REVIEW_STEP_COUNT} steps.`)
    .describe('The role that signs each step, in order'),
});

/** An airport has one for each scope. */
export const reviewPolicySchema = recordSchema.extend({
  ...reviewPolicyFieldsSchema.shape,
  scope: scopeSchema,
});
export type ReviewPolicy = z.infer<typeof reviewPolicySchema>;

export const reviewPolicyPatchSchema = reviewPolicyFieldsSchema.extend({ version: versionSchema });
export type ReviewPolicyPatch = z.infer<typeof reviewPolicyPatchSchema>;
