import type { ImportKind } from '@airfield/domain/imports/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { Row } from '../../ui/layout.tsx';
import { TextButton } from '../../ui/TextButton.tsx';

/** Follows a list's empty state. It renders nothing for a role that cannot import. */
export function ImportLink({ kind }: { kind: ImportKind }): ReactElement | null {
  if (!usePermission('settings:write')) return null;
  return (
    <Row justify="center">
      <TextButton label="Import from a spreadsheet" onPress={() => router.push(`/imports?kind=${kind}`)} />
    </Row>
  );
}
