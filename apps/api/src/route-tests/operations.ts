import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance, RouteOptions } from 'fastify';
import * as z from 'zod';
import { apiForFile } from '../testing/api-for-file';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

/** One method of one route, as the running app registered it. */
export interface Operation {
  /** Such as `PATCH /calls/:id`. */
  name: string;
  method: string;
  path: string;
  access: 'recruiter' | 'public' | 'sign-in' | 'artist-app' | 'reviewer';
  query?: JsonSchema;
  body?: JsonSchema;
  replies: Record<string, unknown>;
}

const toJsonSchema = (schema: unknown) =>
  schema instanceof z.ZodType
    ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
    : undefined;

function operationsOf({ method: methods, url, config, schema }: RouteOptions): Operation[] {
  if (!url.startsWith('/api/')) return [];
  const path = url.slice('/api'.length);
  return [methods]
    .flat()
    .filter((method) => method !== 'HEAD')
    .map((method) => ({
      name: `${method} ${path}`,
      method,
      path,
      access: config?.access ?? 'recruiter',
      query: toJsonSchema(schema?.querystring),
      body: toJsonSchema(schema?.body),
      replies: { ...Object(schema?.response) },
    }));
}

/** The API with the list of its routes, so that a new route is guarded without being named. */
export async function apiWithOperations() {
  const operations: Operation[] = [];
  const watch = (message: unknown) =>
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', (route) => {
      operations.push(...operationsOf(route));
    });
  subscribe('fastify.initialization', watch);
  const api = await apiForFile();
  unsubscribe('fastify.initialization', watch);
  return { api, operations };
}
