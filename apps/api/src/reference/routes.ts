import {
  category,
  city,
  geo,
  language,
  pageOf,
  pageQuery,
  queryNumber,
  text,
} from '@callboard/contract';
import * as z from 'zod';
import { offsetOf, type Routes } from '../http/routes';
import { listCategories } from './categories';
import { findCities, nearestCity } from './cities';
import { everydayLanguages } from './languages';

const cityQuery = pageQuery.extend({ q: text(0, 200).default('') });
const pointQuery = z.object({ lat: queryNumber(geo.shape.lat), lng: queryNumber(geo.shape.lng) });

const onePage = <Item>(items: Item[]) => ({
  items,
  total: items.length,
  page: 1,
  pageSize: items.length,
});

export const referenceRoutes: Routes = async (app, { context }) => {
  app.get('/categories', { schema: { response: { 200: pageOf(category) } } }, async () =>
    onePage(await listCategories(context.db)),
  );

  app.get('/languages', { schema: { response: { 200: pageOf(language) } } }, async () =>
    onePage(everydayLanguages()),
  );

  app.get(
    '/cities',
    { schema: { querystring: cityQuery, response: { 200: pageOf(city) } } },
    async ({ query }) => {
      const { q, page, pageSize } = query;
      return { ...findCities(q, pageSize, offsetOf(query)), page, pageSize };
    },
  );

  app.get(
    '/cities/nearest',
    { schema: { querystring: pointQuery, response: { 200: city } } },
    async ({ query }) => nearestCity(query),
  );
};
