import {
  auditionDayInput,
  auditionDayPlan,
  bulkOutcome,
  delayInput,
  overlapQuery,
  pageOf,
  slot,
  slotChange,
  slotInput,
  slotQuery,
  slotWithOverlaps,
} from '@callboard/contract';
import { createOnce } from '../../http/idempotency';
import type { Routes } from '../../http/routes';
import { collection } from '../../records/collection';
import { soleId } from '../../records/outcomes';
import { bookAuditionDay, planAuditionDay } from './audition-day';
import { delaySlots } from './delay';
import { listOverlaps, listSlots, readSlot } from './queries';
import { changeSlot, deleteSlot, proposeSlots } from './rules';

export const slotRoutes: Routes = async (app, { context }) => {
  const slots = collection(app, context.db, '/slots', slotWithOverlaps, (viewer, id) =>
    readSlot(context, viewer, id),
  );
  slots.list(slotQuery, pageOf(slot), (viewer, query) => listSlots(context, viewer, query));
  slots.create(slotInput, async (tx, recruiterId, input) =>
    soleId(await proposeSlots(tx, recruiterId, input.callId, [input])),
  );
  slots.change(slotChange, changeSlot);
  slots.remove(deleteSlot);

  app.get(
    '/slots/overlaps',
    { schema: { querystring: overlapQuery, response: { 200: pageOf(slot) } } },
    (request) => listOverlaps(context, request, request.query),
  );

  app.post(
    '/audition-days/preview',
    {
      config: { showsNoCards: true },
      schema: { body: auditionDayInput, response: { 200: auditionDayPlan } },
    },
    ({ recruiterId, body }) => planAuditionDay(context.db, recruiterId, body, context.now()),
  );

  app.post(
    '/audition-days',
    {
      config: { isBulk: true },
      schema: { body: auditionDayInput, response: { 201: auditionDayPlan } },
    },
    async (request, reply) => {
      const { recruiterId, body } = request;
      const plan = await createOnce(context.db, request, (tx) =>
        bookAuditionDay(tx, recruiterId, body),
      );
      return reply.code(201).send(plan);
    },
  );

  app.post(
    '/audition-days/delay',
    { schema: { body: delayInput, response: { 200: bulkOutcome } } },
    (request) =>
      createOnce(context.db, request, (tx) => delaySlots(tx, request.recruiterId, request.body)),
  );
};
