import { isAnswered, listAnswerMediaIds, toAnnotation } from '@airfield/domain/forms/answers';
import { formatAnswer } from '@airfield/domain/forms/formatAnswer';
import {
  CONDITION_LABELS,
  type Answer,
  type Condition,
  type FormField,
} from '@airfield/domain/forms/schemas';
import type { Shape } from '@airfield/domain/geometry/sketch';
import { formatCount } from '@airfield/domain/text/format';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { RecordMap } from '../map/RecordMap.tsx';
import { ShapeSummary } from '../map/ShapeSummary.tsx';
import { MediaGrid } from '../media/MediaGrid.tsx';
import { AnnotationView } from './annotation/AnnotationView.tsx';
import { useAnswerFiles } from './answerFiles.ts';
import { CONDITION_TONES } from './conditions.ts';

/** A longer answer goes under its label instead of beside it. */
const MAX_INLINE_TEXT_LENGTH = 24;

function InlineAnswer({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="md" padding="md" style={{ minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg }}>
      <Text style={{ flex: 1 }}>{label}</Text>
      <Column style={{ maxWidth: '55%' }}>{children}</Column>
    </Row>
  );
}

function AnswerBlock({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" padding="lg">
      <Text>{label}</Text>
      {children}
    </Column>
  );
}

function TextAnswer({ label, text }: { label: string; text: string }): ReactElement {
  return text.length > MAX_INLINE_TEXT_LENGTH ? (
    <AnswerBlock label={label}>
      <Text variant="bodyStrong" selectable>
        {text}
      </Text>
    </AnswerBlock>
  ) : (
    <InlineAnswer label={label}>
      <Text variant="bodyStrong" align="right" selectable>
        {text}
      </Text>
    </InlineAnswer>
  );
}

function PhotoAnswer({ mediaIds }: { mediaIds: string[] }): ReactElement {
  const files = useAnswerFiles(mediaIds);
  const missingCount = mediaIds.length - files.length;
  return (
    <>
      <MediaGrid files={files} />
      {missingCount > 0 && (
        <Text variant="caption">
          {formatCount(missingCount, 'photo is', 'photos are')} not available yet.
        </Text>
      )}
    </>
  );
}

/** The read-only view of an answer of any type, as a row of a Card. */
export const AnswerRow = memo(function AnswerRow({
  field,
  answer,
}: {
  field: FormField;
  answer: Answer | undefined;
}): ReactElement {
  const { label } = field;
  if (!isAnswered(answer))
    return (
      <InlineAnswer label={label}>
        <Text color="textSecondary">Not answered</Text>
      </InlineAnswer>
    );

  switch (field.type) {
    case 'condition':
      return (
        <InlineAnswer label={label}>
          <Badge label={CONDITION_LABELS[answer as Condition]} tone={CONDITION_TONES[answer as Condition]} />
        </InlineAnswer>
      );
    case 'photo':
      return (
        <AnswerBlock label={label}>
          <PhotoAnswer mediaIds={listAnswerMediaIds(field, answer)} />
        </AnswerBlock>
      );
    case 'annotation':
      return (
        <AnswerBlock label={label}>
          <AnnotationView annotation={toAnnotation(answer)} label={label} />
        </AnswerBlock>
      );
    case 'location':
    case 'line_drawing':
      return (
        <AnswerBlock label={label}>
          <RecordMap geometry={answer as Shape} title={label} />
          <ShapeSummary geometry={answer as Shape} />
        </AnswerBlock>
      );
    default:
      return <TextAnswer label={label} text={formatAnswer(field, answer)} />;
  }
});
