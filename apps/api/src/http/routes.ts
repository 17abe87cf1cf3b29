import type { PageQuery } from '@callboard/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Core } from '../core';

/** A subject's routes, mounted under /api. `Needs` is what the app hands it beyond the core. */
export type Routes<Needs = unknown> = FastifyPluginAsyncZod<{ context: Core & Needs }>;

export const offsetOf = ({ page, pageSize }: PageQuery) => (page - 1) * pageSize;
