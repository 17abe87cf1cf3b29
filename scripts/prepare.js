// npm runs this after `npm install` in a checkout, before packing, and to install from a git URL.
import { execSync } from 'node:child_process';

const { npm_config_global, npm_config_location, npm_config_install_links } = process.env;
const isGlobal = npm_config_global === 'true' || npm_config_location === 'global';
const isFromGit = '_PACOTE_NO_PREPARE_' in process.env;

// npm would install a link to its temporary clone, delete the clone, and report success.
if (isGlobal && isFromGit && npm_config_install_links !== 'true') {
  console.error('To install Callboard globally from a git URL, add --install-links.');
  process.exit(1);
}

// The build's own npm commands work on this folder, wherever the result is going.
const OUTER_INSTALL = /^npm_config_(global|location|prefix|install_links)$/;
const env = Object.entries(process.env).filter(([name]) => !OUTER_INSTALL.test(name));
execSync('npm run --silent build', { stdio: 'inherit', env: Object.fromEntries(env) });
