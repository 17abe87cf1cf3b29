import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const APP = 'apps/mobile';
const OUTPUT = path.join(APP, 'dist');
const SCRIPTS = '_expo/static/js/web';
const STAMP = path.join(OUTPUT, '.sources');
const GENERATED = /(^|[\\/])(node_modules|dist|ios|android|\.expo|expo-env\.d\.ts)([\\/]|$)/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg)$/;

async function filesIn(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

async function hashSources() {
  const files = [...(await filesIn(APP)), ...(await filesIn('packages')), 'package-lock.json'];
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const file of files.filter((name) => !GENERATED.test(name)).sort()) {
    hash.update(file).update(await readFile(file));
  }
  return hash.digest('hex');
}

/** Names the scripts that load later in the page, where the service worker finds and stores them. */
async function nameLaterScripts() {
  const page = path.join(OUTPUT, 'index.html');
  const html = await readFile(page, 'utf8');
  const later = (await readdir(path.join(OUTPUT, SCRIPTS)))
    .filter((name) => !html.includes(name))
    .map((name) => `<meta name="later-script" content="/${SCRIPTS}/${name}" />`);
  await writeFile(page, html.replace('</head>', `${later.join('')}</head>`));
}

async function precompress(file: string) {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

if (!existsSync(STAMP) || (await readFile(STAMP, 'utf8')) !== (await hashSources())) {
  console.log('Building the web app (a minute or two, once)…');
  execSync(`npm run --silent export:web --workspace ${APP}`, { stdio: 'inherit' });
  await nameLaterScripts();
  await Promise.all(
    (await filesIn(OUTPUT)).filter((file) => COMPRESSIBLE.test(file)).map(precompress),
  );
  await writeFile(STAMP, await hashSources());
}
