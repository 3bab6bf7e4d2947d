import { newCommentSchema, type Comment } from '@airfield/domain/comments/schemas';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useIsReadOnly } from '../../sync/accountContext.ts';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextInput } from '../../ui/TextInput.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { Byline } from '../members/Byline.tsx';
import { useAddComment, type CommentTarget } from './mutations.ts';

const commentFormSchema = newCommentSchema.pick({ body: true });

function CommentComposer({ target, onSent }: { target: CommentTarget; onSent: () => void }): ReactElement {
  const addComment = useAddComment();
  const { control, submitWith } = useDraftForm({
    draftKey: `comment:${target.recordId}`,
    schema: commentFormSchema,
    defaultValues: { body: '' },
  });
  const { field, fieldState } = useController({ control, name: 'body' });
  return (
    <Row align="flex-end" gap="xs">
      <Column fill gap="xs">
        <TextInput
          aria-label="Add a comment"
          placeholder="Add a comment"
          multiline
          value={field.value}
          onChangeText={field.onChange}
          isInvalid={fieldState.invalid}
          style={{ minHeight: TOUCH_TARGET_SIZE }}
        />
        {fieldState.error && (
          <Text variant="caption" color="danger">
            {fieldState.error.message}
          </Text>
        )}
      </Column>
      <IconButton
        icon={SendHorizontal}
        label="Send comment"
        color="primary"
        isDisabled={field.value.trim() === ''}
        onPress={submitWith(({ body }) => addComment(target, body), onSent)}
      />
    </Row>
  );
}

export function CommentSection({
  comments,
  ...target
}: CommentTarget & { comments: Comment[] }): ReactElement | null {
  const isReadOnly = useIsReadOnly();
  // A draft form saves once, so each comment gets a new composer.
  const [sentCount, setSentCount] = useState(0);
  if (isReadOnly && comments.length === 0) return null;

  return (
    <Section title="Comments">
      {comments.length > 0 && (
        <Card>
          {comments.map((comment) => (
            <Column key={comment.id} gap="sm" padding="lg">
              <Byline userId={comment.authorId} instant={comment.createdAt} />
              <Text selectable>{comment.body}</Text>
            </Column>
          ))}
        </Card>
      )}
      {!isReadOnly && (
        <CommentComposer key={sentCount} target={target} onSent={() => setSentCount(sentCount + 1)} />
      )}
    </Section>
  );
}
