import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

export function sendPdf(reply: FastifyReply, fileName: string, bytes: Buffer): FastifyReply {
  return reply
    .type('application/pdf')
    .header('content-disposition', createContentDisposition(fileName))
    .send(bytes);
}
