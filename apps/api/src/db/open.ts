import type { Log } from '../log';
import type { Settings } from '../settings';
import { openEmbedded } from './embedded';
import { openServer } from './server';

export const openDatabase = ({ databaseUrl, dataDir }: Settings, log: Log) =>
  databaseUrl ? openServer(databaseUrl, log) : openEmbedded(dataDir, log);
