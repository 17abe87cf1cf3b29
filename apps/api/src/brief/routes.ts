import {
  breakdownReading,
  breakdownRequest,
  briefReading,
  briefRequest,
  skillsReading,
  skillsRequest,
} from '@callboard/contract';
import type { Routes } from '../http/routes';
import type { SearchContext } from '../search/service';
import { knowledgeOf } from './knowledge';
import { readBreakdown } from './read-breakdown';
import { readBrief } from './read-brief';
import { readSkills } from './read-skills';

export const briefRoutes: Routes<SearchContext> = async (app, { context: { search } }) => {
  const interpret = async ({ text }: { text: string }) =>
    readBrief(text, await knowledgeOf(search));
  const response = { 200: briefReading };

  app.get('/artists/interpret', { schema: { querystring: briefRequest, response } }, ({ query }) =>
    interpret(query),
  );
  app.post('/artists/interpret', { schema: { body: briefRequest, response } }, ({ body }) =>
    interpret(body),
  );
  app.post(
    '/skills/read',
    { schema: { body: skillsRequest, response: { 200: skillsReading } } },
    async ({ body }) => readSkills(body, (await knowledgeOf(search)).skills),
  );
  app.post(
    '/breakdowns/read',
    { schema: { body: breakdownRequest, response: { 200: breakdownReading } } },
    async ({ body }) => readBreakdown(body.text, await knowledgeOf(search)),
  );
};
