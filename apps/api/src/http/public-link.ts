import { isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

/** A link to put in mail. It takes no request, since a stranger can choose a request's `Host`. */
export function mailedLink({ publicUrl, host, port }: Settings, path: string) {
  return (publicUrl ?? `http://${isIPv6(host) ? `[${host}]` : host}:${port}`) + path;
}

/** A link that the caller will pass on: at PUBLIC_URL, or else where they reached the API. */
export const publicLink = (
  { publicUrl }: Settings,
  site: Pick<FastifyRequest, 'protocol' | 'host'>,
  path: string,
) => (publicUrl ?? `${site.protocol}://${site.host}`) + path;
