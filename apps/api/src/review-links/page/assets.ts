import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { colors } from '@callboard/contract/look';
import { raw } from 'hono/html';
import { REVIEW_PAGE_DIR } from '../../paths';

const built = (name: string) => readFileSync(path.join(REVIEW_PAGE_DIR, name), 'utf8');
const allowed = (source: string) => `'sha256-${hash('sha256', source, 'base64')}'`;

function load() {
  const tokens = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  const style = `:root{${tokens.join(';')}}${built('page.css')}`;
  const script = built('page.js');
  return {
    style: raw(`<style>${style}</style>`),
    script: raw(`<script>${script}</script>`),
    policy: [
      `default-src 'none'`,
      `script-src ${allowed(script)}`,
      `style-src ${allowed(style)}`,
      ...['img', 'media', 'font', 'connect'].map((kind) => `${kind}-src 'self'`),
      ...['base-uri', 'form-action', 'frame-ancestors'].map((name) => `${name} 'none'`),
    ].join('; '),
  };
}

let loaded: ReturnType<typeof load> | undefined;

/** What the build made of `apps/review-page`. It travels inside the page, to save a round trip. */
export const assets = () => (loaded ??= load());
