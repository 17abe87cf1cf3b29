import { acknowledged, bulkOutcome, idParams, OK } from '@callboard/contract';
import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { Db } from '../db/database';
import { createOnce } from '../http/idempotency';
import { toBulkOutcome, type Outcome } from './outcomes';
import type { Viewer } from './index';

type Rule<Args extends unknown[], Result> = (
  tx: Db,
  recruiterId: string,
  ...args: Args
) => Promise<Result>;

/**
 * Declares a recruiter's collection. `GET /:id` comes with it. Each write runs its rule in one
 * transaction, and answers with the record as `read` then finds it, or with `read`'s 404.
 */
export function collection<Item>(
  app: FastifyInstance,
  db: Db,
  path: string,
  item: z.ZodType<Item>,
  read: (viewer: Viewer, id: string) => Promise<NoInfer<Item>>,
) {
  type One = { Params: z.output<typeof idParams> };
  const params = idParams;
  app.get<One>(`${path}/:id`, { schema: { params, response: { 200: item } } }, (request) =>
    read(request, request.params.id),
  );

  // Fastify has validated each request against its schema, but cannot type a generic one.
  return {
    list<Query, Page>(
      querystring: z.ZodType<Query>,
      page: z.ZodType<Page>,
      list: (viewer: Viewer, query: Query) => Promise<NoInfer<Page>>,
    ) {
      app.get(path, { schema: { querystring, response: { 200: page } } }, (request) =>
        list(request, request.query as Query),
      );
    },

    create<Body>(body: z.ZodType<Body>, rule: Rule<[Body], string>) {
      app.post(path, { schema: { body, response: { 201: item } } }, async (request, reply) => {
        const id = await createOnce(db, request, (tx) =>
          rule(tx, request.recruiterId, request.body as Body),
        );
        return reply.code(201).send(await read(request, id));
      });
    },

    createInBulk<Body>(body: z.ZodType<Body>, rule: Rule<[Body], Outcome[]>) {
      app.post(`${path}/bulk`, { schema: { body, response: { 200: bulkOutcome } } }, (request) =>
        createOnce(db, request, async (tx) =>
          toBulkOutcome(await rule(tx, request.recruiterId, request.body as Body)),
        ),
      );
    },

    change<Body>(body: z.ZodType<Body>, rule: Rule<[id: string, Body], unknown>) {
      app.patch<One>(
        `${path}/:id`,
        { schema: { params, body, response: { 200: item } } },
        async (request) => {
          const { id } = request.params;
          await db.transaction((tx) => rule(tx, request.recruiterId, id, request.body as Body));
          return read(request, id);
        },
      );
    },

    /** `afterwards` runs once the removal has committed. */
    remove(rule: Rule<[id: string], void>, afterwards?: () => Promise<void>) {
      app.delete<One>(
        `${path}/:id`,
        { schema: { params, response: { 200: acknowledged } } },
        async (request) => {
          await db.transaction((tx) => rule(tx, request.recruiterId, request.params.id));
          await afterwards?.();
          return OK;
        },
      );
    },
  };
}
