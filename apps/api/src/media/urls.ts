import type { FastifyRequest } from 'fastify';

/** The address by which the client reached the API. A request will do. */
export type Site = Pick<FastifyRequest, 'protocol' | 'host'>;

export const IMAGE_SIZES = ['full', 'card'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

/** A stored file's name. A reel has only the full size. */
export const fileName = (path: string, size: ImageSize) =>
  size === 'full' ? path : `${size}-${path}`;

/** The URL of a logo or a fresh upload. */
export const mediaUrl = (site: Site, path: string, size: ImageSize = 'full') =>
  `${site.protocol}://${site.host}/api/media/${fileName(path, size)}`;

/** Names the artist, so that the URL dies with their profile even if others share the file. */
export const artistMediaUrl = (site: Site, artistId: string, path: string, size: ImageSize) =>
  `${mediaUrl(site, path, size)}?artist=${encodeURIComponent(artistId)}`;
