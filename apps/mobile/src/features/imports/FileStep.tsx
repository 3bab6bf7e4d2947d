import { DomainError } from '@airfield/domain/errors/DomainError';
import { getProblemMessage } from '@airfield/domain/errors/problem';
import { describeImportFormats } from '@airfield/domain/imports/rules';
import { importKindSchema, type ImportKind } from '@airfield/domain/imports/schemas';
import type { Media } from '@airfield/domain/media/schemas';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors.ts';
import { useIsOffline } from '../../sync/accountContext.ts';
import { Banner } from '../../ui/Banner.tsx';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ChoiceList } from '../../ui/ChoiceList.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Toolbar } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { IMPORT_KINDS } from './importKinds.ts';
import { useUploadImportFile } from './requests.ts';

const KIND_OPTIONS = importKindSchema.options.map((value) => ({ ...IMPORT_KINDS[value], value }));

interface FileStepProps {
  kind: ImportKind;
  onChangeKind: (kind: ImportKind) => void;
  onUpload: (file: Media) => void;
}

/** A DomainError means that the phone refused the file before uploading it. */
function getUploadErrorMessage(error: Error): string {
  return error instanceof DomainError
    ? getProblemMessage({ code: error.code, ...error.extensions })
    : getErrorMessage(error);
}

export function FileStep({ kind, onChangeKind, onUpload }: FileStepProps): ReactElement {
  const isOffline = useIsOffline();
  const [uploadRatio, setUploadRatio] = useState<number | null>(null);
  const upload = useUploadImportFile(setUploadRatio);

  function chooseFile(): void {
    setUploadRatio(null);
    upload.mutate(kind, { onSuccess: (file) => file && onUpload(file) });
  }

  function changeKind(newKind: ImportKind): void {
    upload.reset();
    onChangeKind(newKind);
  }

  if (upload.isPending && uploadRatio !== null) {
    return (
      <ScrollContent>
        <EmptyState
          icon={FileUp}
          tone="primary"
          title="Sending the file"
          message="Nothing is imported until you confirm."
        />
        <ProgressBar label="Upload" ratio={uploadRatio} />
      </ScrollContent>
    );
  }

  return (
    <>
      {upload.error && (
        <Toolbar>
          <Banner icon={CircleAlert} tone="danger" message={getUploadErrorMessage(upload.error)} />
        </Toolbar>
      )}
      <ScrollContent>
        <Section title="What is in the file?">
          <ChoiceList role="radio" options={KIND_OPTIONS} checkedValues={[kind]} onPress={changeKind} />
        </Section>
        <Card>
          <DetailRow label="Format" value={describeImportFormats(kind)} />
          <DetailRow label="Needs" value={IMPORT_KINDS[kind].requirement} />
          <DetailRow label="Up to" value="50 MB and 100,000 rows" />
        </Card>
        <Banner
          icon={Info}
          tone="primary"
          message="You review the changes first. Nothing is imported until you confirm."
        />
      </ScrollContent>
      <BottomBar>
        <Button
          label={isOffline ? 'Connect to import' : 'Choose file'}
          icon={FileUp}
          isBusy={upload.isPending}
          isDisabled={isOffline}
          onPress={chooseFile}
        />
      </BottomBar>
    </>
  );
}
