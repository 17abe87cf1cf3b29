import {
  breakdownReading,
  breakdownRequest,
  briefReading,
  briefRequest,
} from '@callboard/contract';
import type { Routes } from '../http/routes';
import type { SearchContext } from '../search/service';
import { readBrief } from './read-brief';
import { tradesFor } from './trades';

export const briefRoutes: Routes<SearchContext> = async (app, { context: { search } }) => {
  const interpret = async (text: string, recruiterId: string) =>
    readBrief(text, {
      trades: tradesFor((await search.surroundingsOf({})).categories),
      vocabulary: search.vocabulary,
      hasMatches: async (params) => (await search.count(params, { recruiterId })) > 0,
    });
  const response = { 200: briefReading };

  app.get('/artists/interpret', { schema: { querystring: briefRequest, response } }, (request) =>
    interpret(request.query.text, request.recruiterId),
  );
  app.post('/artists/interpret', { schema: { body: briefRequest, response } }, (request) =>
    interpret(request.body.text, request.recruiterId),
  );
  app.post(
    '/breakdowns/read',
    { schema: { body: breakdownRequest, response: { 200: breakdownReading } } },
    async ({ body, recruiterId }) => {
      const roles = [];
      for (const part of body.text.split(/\n\s*\n/).slice(0, 50)) {
        const { params, places, evidence } = await interpret(part.slice(0, 1000), recruiterId);
        const title = part.split(/[\n:(,]/)[0].slice(0, 120);
        const call = {
          title,
          categoryId: params.category,
          description: part.slice(0, 3000),
          gender: 'any' as const,
          ageMin: params.ageMin ?? 0,
          ageMax: params.ageMax ?? 99,
          languages: params.lang?.split(',') ?? [],
          langMode: params.langMode ?? 'any',
          skills: [],
          niceSkills: [],
          mode: 'in_person' as const,
          openings: 1,
        };
        roles.push({ title, openings: 1, params, places, evidence, call });
      }
      return { title: null, roles };
    },
  );
};
