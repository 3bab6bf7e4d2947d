import { commentSchema, newCommentSchema } from '@airfield/domain/comments/schemas';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeCreate } from '../../http/routeOptions.ts';
import { runWrite } from '../../http/runWrite.ts';
import { addComment } from './addComment.ts';

export function registerCommentRoutes(server: Server): void {
  server.post(
    '/comments',
    describeCreate('airport:read', newCommentSchema, commentSchema),
    ({ body }, reply) => runWrite(reply, (context) => addComment(context, body)),
  );
}
