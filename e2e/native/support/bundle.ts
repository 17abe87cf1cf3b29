import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Script } from 'node:vm';

const EXPORT = path.join(import.meta.dirname, '../../../apps/mobile/.expo/native');

export type Platform = 'ios' | 'android';
export const PLATFORMS: Platform[] = ['ios', 'android'];

export function bundleFile(platform: Platform) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(EXPORT, 'metadata.json'), 'utf8'));
  return path.join(EXPORT, fileMetadata[platform].bundle);
}

function read(platform: Platform) {
  const filename = bundleFile(platform);
  const code = readFileSync(filename, 'utf8');
  const { sources } = JSON.parse(readFileSync(`${filename}.map`, 'utf8'));
  // The source map lists the polyfills, and then the modules in the order of their definition.
  const files: string[] = sources.slice(-code.match(/^__d\(/gm).length);
  return { code, files, script: new Script(code, { filename }) };
}

const bundles = new Map<Platform, ReturnType<typeof read>>();

/** The production bundle that `npm run export:native` made. */
export function bundleOf(platform: Platform) {
  if (!bundles.has(platform)) bundles.set(platform, read(platform));
  return bundles.get(platform);
}

/** Runs the bundle in `context`, with `replaced` in place of some files. Returns its `require`. */
export function runBundle(platform: Platform, context, replaced: Record<string, object>) {
  const { script, files } = bundleOf(platform);
  const ids = new Map<string, number>();
  let define;
  function defineModule(factory, id, dependencies) {
    const file = files[ids.size];
    ids.set(file, id);
    const standIn = (...args) => Object.assign(args[5], { __esModule: true }, replaced[file]);
    define(replaced[file] ? standIn : factory, id, dependencies);
  }
  Object.defineProperty(context, '__d', { get: () => defineModule, set: (d) => (define = d) });
  script.runInContext(context);
  return (file: string) => context.__r(ids.get(`/node_modules/${file}`));
}

/** An error's message, and the source files of its top frames. */
export function readable(platform: Platform, trace: string) {
  const { code, files } = bundleOf(platform);
  const lines = code.split('\n');
  const fileAt = (line: number) =>
    files[lines.slice(0, line).filter((text) => text.startsWith('__d(')).length - 1];
  const frames = [...trace.matchAll(/-\w+\.js:(\d+)/g)].map(([, line]) => fileAt(Number(line)));
  return `${trace.split('\n')[0]} (${[...new Set(frames)].slice(0, 3).join(' < ')})`;
}
