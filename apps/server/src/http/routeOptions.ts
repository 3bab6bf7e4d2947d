import type { Permission } from '@airfield/domain/members/permissions';
import { createPageSchema, type Page } from '@airfield/domain/records/pagination';
import { deleteQuerySchema, idSchema } from '@airfield/domain/records/schemas';
import { z } from 'zod';

// Fastify route options for the five usual shapes of a route under /airports/:airportId.

export const airportParamsSchema = z.object({ airportId: idSchema });
export const recordParamsSchema = airportParamsSchema.extend({ id: idSchema });

interface RouteOptions<Schema> {
  config: { permission: Permission };
  schema: Schema;
}
type CollectionRouteOptions<Schema> = RouteOptions<Schema & { params: typeof airportParamsSchema }>;
type RecordRouteOptions<Schema> = RouteOptions<Schema & { params: typeof recordParamsSchema }>;

export function describeList<Query extends z.ZodType, Item>(
  permission: Permission,
  querystring: Query,
  itemSchema: z.ZodType<Item>,
): CollectionRouteOptions<{ querystring: Query; response: { 200: z.ZodType<Page<Item>> } }> {
  return {
    config: { permission },
    schema: { params: airportParamsSchema, querystring, response: { 200: createPageSchema(itemSchema) } },
  };
}

export function describeRead<Result extends z.ZodType>(
  permission: Permission,
  resultSchema: Result,
): RecordRouteOptions<{ response: { 200: Result } }> {
  return { config: { permission }, schema: { params: recordParamsSchema, response: { 200: resultSchema } } };
}

export function describeCreate<Body extends z.ZodType, Result extends z.ZodType>(
  permission: Permission,
  body: Body,
  resultSchema: Result,
): CollectionRouteOptions<{ body: Body; response: { 201: Result } }> {
  return {
    config: { permission },
    schema: { params: airportParamsSchema, body, response: { 201: resultSchema } },
  };
}

/** For `PATCH /:id` and for actions, `POST /:id/<verb>`. */
export function describeUpdate<Body extends z.ZodType, Result extends z.ZodType>(
  permission: Permission,
  body: Body,
  resultSchema: Result,
): RecordRouteOptions<{ body: Body; response: { 200: Result } }> {
  return {
    config: { permission },
    schema: { params: recordParamsSchema, body, response: { 200: resultSchema } },
  };
}

export function describeDelete(
  permission: Permission,
): RecordRouteOptions<{ querystring: typeof deleteQuerySchema; response: { 204: z.ZodVoid } }> {
  return {
    config: { permission },
    schema: { params: recordParamsSchema, querystring: deleteQuerySchema, response: { 204: z.void() } },
  };
}
