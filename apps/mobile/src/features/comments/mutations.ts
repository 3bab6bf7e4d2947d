import type { Comment, CommentEntity, NewComment } from '@airfield/domain/comments/schemas';
import { useServices } from '../../platform/services.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { useEnqueueMutation } from '../../sync/useEnqueueMutation.ts';

export interface CommentTarget {
  entity: CommentEntity;
  recordId: string;
  recordTitle: string;
}

export function useAddComment(): (target: CommentTarget, body: string) => boolean {
  const { createId } = useServices();
  const { user } = useAccount();
  const enqueueMutation = useEnqueueMutation();

  return ({ entity, recordId, recordTitle }, body) => {
    const comment: Comment = { id: createId(), authorId: user.id, body, createdAt: new Date().toISOString() };
    return enqueueMutation({
      entity,
      recordId,
      recordTitle,
      label: 'Comment',
      method: 'POST',
      path: '/comments',
      body: {
        id: comment.id,
        entity,
        entityId: recordId,
        body,
        performedAt: comment.createdAt,
      } satisfies NewComment,
      changes: [{ type: 'append', entity, recordId, fields: { comments: [comment] } }],
    });
  };
}
