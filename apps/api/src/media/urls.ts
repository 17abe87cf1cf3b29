import type { FastifyRequest } from 'fastify';

/** The address by which the client reached the API. A request will do. */
export type Site = Pick<FastifyRequest, 'protocol' | 'host'>;

export const IMAGE_SIZES = ['full', 'card', 'poster'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

/** A stored file's name. Only an image has a card, and only a video a poster. */
export const fileName = (path: string, size: ImageSize) =>
  ({ full: path, card: `card-${path}`, poster: `poster-${path}.webp` })[size];

export function parseFileName(name: string) {
  const path = /[\da-f]{32}\.\w+/.exec(name)?.[0];
  const size = path && IMAGE_SIZES.find((each) => fileName(path, each) === name);
  return size ? { path, size } : undefined;
}

/** The URL of a logo or a fresh upload. */
export const mediaUrl = (site: Site, path: string, size: ImageSize = 'full') =>
  `${site.protocol}://${site.host}/api/media/${fileName(path, size)}`;

/** Names the artist, so that the URL dies with their profile even if others share the file. */
export const artistMediaUrl = (site: Site, artistId: string, path: string, size: ImageSize) =>
  `${mediaUrl(site, path, size)}?artist=${encodeURIComponent(artistId)}`;

/** Sides and takes are served only through their request. */
export const requestFileUrl = (site: Site, requestId: string, path: string, size: ImageSize) =>
  `${site.protocol}://${site.host}/api/requests/${encodeURIComponent(requestId)}/files/${fileName(path, size)}`;
