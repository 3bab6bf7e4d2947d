import type { Server as HttpServer, IncomingMessage, ServerResponse } from 'node:http';
import type { Permission } from '@airfield/domain/members/permissions';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { MemberContext } from '../database/context.ts';
import type { AccessTokenClaims } from '../features/accounts/accessTokens.ts';
import type { Services } from '../services.ts';

/** `public` needs no token; `authenticated` needs no membership; a permission is checked at `:airportId`. */
type RouteAccess = 'public' | 'authenticated' | Permission;

interface RouteDescription {
  method: string;
  url: string;
  permission: RouteAccess;
}

export type Server = FastifyInstance<
  HttpServer,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
    routeDescriptions: RouteDescription[];
  }
  interface FastifyContextConfig {
    permission?: RouteAccess;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    claims: AccessTokenClaims;
    /** Set on every route that declares a permission. */
    memberContext: MemberContext;
  }
}
