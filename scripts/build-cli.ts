import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

await rm('dist/chunks', { recursive: true, force: true });
await build({
  entryPoints: ['apps/api/src/cli.ts', 'apps/api/src/**/*.worker.ts'],
  outbase: 'apps/api/src',
  outdir: 'dist',
  chunkNames: 'chunks/[name]-[hash]',
  bundle: true,
  // Each command loads only what it uses.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});

await build({
  entryPoints: ['apps/review-page/page.ts', 'apps/review-page/page.css'],
  outdir: 'dist/review-page',
  assetNames: 'fonts/[name]-[hash]',
  publicPath: '/review',
  loader: { '.woff2': 'file' },
  bundle: true,
  minify: true,
  target: ['chrome90', 'firefox98', 'safari15.4'],
  logLevel: 'warning',
});
