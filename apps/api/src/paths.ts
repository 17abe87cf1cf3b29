import { createRequire } from 'node:module';
import path from 'node:path';

// The package refers to itself by name, so this holds in the source tree and in the bundle.
const packageRoot = path.dirname(createRequire(import.meta.url).resolve('callboard/package.json'));

/** A file that ships with the package. Its folder must be listed under `files` in package.json. */
export const packageFile = (relativePath: string) => path.join(packageRoot, relativePath);

export const WEB_APP_DIR = packageFile('apps/mobile/dist');
export const REVIEW_PAGE_DIR = packageFile('dist/review-page');
export const MIGRATIONS_DIR = packageFile('apps/api/migrations');

/** Folders inside DATA_DIR. */
export const DATABASE_FOLDER = 'database';
export const MEDIA_FOLDER = 'media';
export const DEMO_FOLDER = 'demo';
