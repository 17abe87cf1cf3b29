import type { PageQuery } from '@callboard/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context';

/** A subject's routes, mounted under /api. */
export type Routes = FastifyPluginAsyncZod<{ context: Context }>;

export const offsetOf = ({ page, pageSize }: PageQuery) => (page - 1) * pageSize;
