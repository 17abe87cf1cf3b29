import type { Category } from '@callboard/contract';
import type { Db } from '../db/database';
import { categories } from '../db/schema';

export const listCategories = (db: Db): Promise<Category[]> =>
  db.select().from(categories).orderBy(categories.order, categories.id);
