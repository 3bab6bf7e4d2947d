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
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { RecordMap } from '../map/RecordMap.tsx';
import { ShapeSummary } from '../map/ShapeSummary.tsx';
import { MediaGrid } from '../media/MediaGrid.tsx';
import { AnnotationView } from './annotation/AnnotationView.tsx';
import { useAnswerFiles } from './answerFiles.ts';
import { CONDITION_TONES } from './conditions.ts';

function ShortAnswer({ label, text }: { label: string; text: string | null }): ReactElement {
  const value = (
    <Text
      variant={text === null ? 'body' : 'bodyStrong'}
      color={text === null ? 'textSecondary' : 'text'}
      align="right"
      selectable
      style={{ maxWidth: '55%' }}
    >
      {text ?? 'Not answered'}
    </Text>
  );
  return <ListRow title={label} titleVariant="body" trailing={value} />;
}

function AnswerBlock({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" padding="lg">
      <Text color="textSecondary">{label}</Text>
      {children}
    </Column>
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
  if (!isAnswered(answer)) return <ShortAnswer label={label} text={null} />;

  switch (field.type) {
    case 'condition':
      return (
        <ListRow
          title={label}
          titleVariant="body"
          trailing={
            <Badge
              label={CONDITION_LABELS[answer as Condition]}
              tone={CONDITION_TONES[answer as Condition]}
            />
          }
        />
      );
    case 'text':
      return (
        <AnswerBlock label={label}>
          <Text selectable>{answer as string}</Text>
        </AnswerBlock>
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
      return <ShortAnswer label={label} text={formatAnswer(field, answer)} />;
  }
});
