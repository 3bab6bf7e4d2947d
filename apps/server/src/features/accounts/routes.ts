import {
  credentialsSchema,
  passwordChangeSchema,
  passwordResetSchema,
  passwordSetupSchema,
  preferencesSchema,
  refreshTokenSchema,
  sessionTokensSchema,
} from '@airfield/domain/accounts/schemas';
import { z } from 'zod';
import type { Server } from '../../http/fastifyTypes.ts';
import { changePassword } from './changePassword.ts';
import { getUser, updatePreferences } from './queries.ts';
import { requestPasswordReset, setPasswordWithCode } from './resetPassword.ts';
import { deleteSession, refreshSession } from './sessions.ts';
import { signIn } from './signIn.ts';

export function registerAccountRoutes(server: Server): void {
  const { services } = server;

  server.post(
    '/auth/login',
    {
      config: { permission: 'public' },
      schema: { body: credentialsSchema, response: { 200: sessionTokensSchema } },
    },
    ({ body, ip }) => signIn(services, body, ip),
  );

  server.post(
    '/auth/refresh',
    {
      config: { permission: 'public' },
      schema: { body: refreshTokenSchema, response: { 200: sessionTokensSchema } },
    },
    ({ body }) => refreshSession(services, body.refreshToken),
  );

  server.post(
    '/auth/logout',
    { config: { permission: 'public' }, schema: { body: refreshTokenSchema, response: { 204: z.void() } } },
    async ({ body }, reply) => {
      await deleteSession(services, body.refreshToken);
      reply.code(204);
    },
  );

  server.post(
    '/auth/reset-password',
    { config: { permission: 'public' }, schema: { body: passwordResetSchema, response: { 204: z.void() } } },
    async ({ body, ip }, reply) => {
      await requestPasswordReset(services, body.email, ip);
      reply.code(204);
    },
  );

  server.post(
    '/auth/set-password',
    { config: { permission: 'public' }, schema: { body: passwordSetupSchema, response: { 204: z.void() } } },
    async ({ body, ip }, reply) => {
      await setPasswordWithCode(services, body, ip);
      reply.code(204);
    },
  );

  server.post(
    '/auth/change-password',
    {
      config: { permission: 'authenticated' },
      schema: { body: passwordChangeSchema, response: { 204: z.void() } },
    },
    async ({ claims, body, ip }, reply) => {
      await changePassword(services, claims, body, ip);
      reply.code(204);
    },
  );

  server.get(
    '/preferences',
    { config: { permission: 'authenticated' }, schema: { response: { 200: preferencesSchema } } },
    ({ claims }) => getUser(services.database, claims.userId),
  );

  server.patch(
    '/preferences',
    {
      config: { permission: 'authenticated' },
      schema: { body: preferencesSchema, response: { 200: preferencesSchema } },
    },
    ({ claims, body }) => updatePreferences(services.database, claims.userId, body),
  );
}
