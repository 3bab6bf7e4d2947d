import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { SyncFailureNotice } from '../sync/SyncFailureNotice.tsx';

/** A longer title would fill a small screen at the title size. */
const MAX_LARGE_TITLE_LENGTH = 80;

interface RecordHeadingProps {
  recordId: string;
  title: string;
  /** The record's badges. */
  children?: ReactNode;
}

/** The top of a detail screen: title, badges, and the way to fix a change that failed to sync. */
export function RecordHeading({ recordId, title, children }: RecordHeadingProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} role="heading" selectable>
        {title}
      </Text>
      <Row wrap>
        {children}
        <SyncBadge recordId={recordId} />
      </Row>
      <SyncFailureNotice recordId={recordId} />
    </Column>
  );
}
