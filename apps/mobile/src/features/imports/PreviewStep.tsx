import { formatRecordCount } from '@airfield/domain/imports/format';
import { countChanges, isImportBlocked } from '@airfield/domain/imports/rules';
import type { ImportKind, ImportOptions, ImportReport } from '@airfield/domain/imports/schemas';
import { formatFileSize } from '@airfield/domain/media/format';
import type { Media } from '@airfield/domain/media/schemas';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { getErrorMessage, hasStatus, isRetryableError } from '../../api/errors.ts';
import { Banner } from '../../ui/Banner.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Toolbar } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { PreviewReport } from './PreviewReport.tsx';
import { useCommitImport, useImportPreview } from './requests.ts';

interface PreviewStepProps {
  kind: ImportKind;
  file: Media;
  onRestart: () => void;
  onImport: (report: ImportReport) => void;
}

export function PreviewStep({ kind, file, onRestart, onImport }: PreviewStepProps): ReactElement {
  const [options, setOptions] = useState<ImportOptions>({});
  const request = { ...options, kind, mediaId: file.id };
  const { data: report, error, isFetching, refetch } = useImportPreview(request);
  const commit = useCommitImport();
  const changeCount = report && !isImportBlocked(report) ? countChanges(report) : 0;

  function importFile(): void {
    commit.mutate(request, {
      onSuccess: onImport,
      onError: (commitError) => hasStatus(commitError, 409) && void refetch(),
    });
  }

  function describeProgress(): string {
    if (commit.isPending) return 'Importing. A large file takes half a minute.';
    return isFetching ? 'Checking the rows…' : formatFileSize(file.sizeBytes);
  }

  const fileCard = (
    <Card>
      <ListRow
        title={file.fileName}
        subtitle={describeProgress()}
        leading={<IconTile icon={FileSpreadsheet} />}
        trailing={
          !commit.isPending && (
            <TextButton label="Change" accessibilityLabel="Change file" onPress={onRestart} />
          )
        }
      />
    </Card>
  );

  if (error) {
    const retryAction = { label: 'Retry', onPress: () => void refetch() };
    return (
      <ScrollContent>
        {fileCard}
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="The preview did not load"
          message={getErrorMessage(error)}
          action={
            isRetryableError(error) ? retryAction : { label: 'Choose another file', onPress: onRestart }
          }
        />
      </ScrollContent>
    );
  }

  return (
    <>
      {commit.error && (
        <Toolbar>
          <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(commit.error)} />
        </Toolbar>
      )}
      <ScrollContent>
        {fileCard}
        {report ? (
          <PreviewReport
            report={report}
            options={options}
            onChange={(changes) => setOptions({ ...options, ...changes })}
          />
        ) : (
          <SkeletonRows />
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          label={changeCount > 0 ? `Import ${formatRecordCount(kind, changeCount)}` : 'Import'}
          isBusy={isFetching || commit.isPending}
          isDisabled={changeCount === 0}
          onPress={importFile}
        />
      </BottomBar>
    </>
  );
}
