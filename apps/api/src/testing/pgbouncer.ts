import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { runSql } from './databases';
import { scratchFolder } from './scratch';

/** The system's PgBouncer with its default settings, on a socket of its own. Gives its URL. */
export async function throughPgBouncer(databaseUrl: string, mode: 'session' | 'transaction') {
  const { hostname, port, username, password, pathname } = new URL(databaseUrl);
  const folder = scratchFolder();
  await chmod(folder, 0o777);
  const settings = path.join(folder, 'pgbouncer.ini');
  await writeFile(
    settings,
    `[databases]
     callboard = host=${hostname} port=${port || 5432} dbname=${pathname.slice(1)} user=${username} ${password && `password=${password}`}
     [pgbouncer]
     unix_socket_dir = ${folder}
     listen_port = 6432
     auth_type = any
     pool_mode = ${mode}
     server_round_robin = 1`.replace(/^ +/gm, ''),
  );
  // It refuses to run as root.
  const user = process.getuid?.() === 0 ? ['--user', 'nobody'] : [];
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const pooler = spawn('pgbouncer', [...user, settings], { env, stdio: 'ignore' });
  await once(pooler, 'spawn');
  onTestFinished(() => void pooler.kill('SIGKILL'));
  const url = `postgres://${username}@/callboard?host=${folder}&port=6432`;
  await expect.poll(() => runSql(url, 'select 1')).toHaveLength(1);
  return url;
}
