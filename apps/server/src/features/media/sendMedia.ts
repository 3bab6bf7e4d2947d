import path from 'node:path';
import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Media } from '@airfield/domain/media/schemas';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

/** Any other document is served as opaque bytes, so that no browser renders HTML or SVG from this origin. */
const PASSIVE_DOCUMENT_TYPES = ['application/pdf', 'text/plain', 'text/csv'];

export function sendStoredFile(reply: FastifyReply, filePath: string, mime: string): FastifyReply {
  return reply
    .headers({
      'content-type': mime,
      'cache-control': 'private, no-store',
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    })
    .sendFile(path.basename(filePath), path.dirname(filePath));
}

export function sendMedia(reply: FastifyReply, { key, kind, mime, fileName }: Media): FastifyReply {
  const isPassive = kind !== 'file' || PASSIVE_DOCUMENT_TYPES.includes(mime);
  const { filePath } = reply.server.services.mediaStore.getPaths(key);
  reply.header(
    'content-disposition',
    createContentDisposition(fileName, { type: kind === 'file' ? 'attachment' : 'inline' }),
  );
  return sendStoredFile(reply, filePath, isPassive ? mime : 'application/octet-stream');
}

export function sendThumbnail(reply: FastifyReply, { id, key, hasThumbnail }: Media): FastifyReply {
  if (!hasThumbnail) throw new DomainError('not_found', `media ${id} has no thumbnail`);
  return sendStoredFile(reply, reply.server.services.mediaStore.getPaths(key).thumbnailPath, 'image/jpeg');
}
