import { importKindSchema, type ImportKind, type ImportReport } from '@airfield/domain/imports/schemas';
import type { Media } from '@airfield/domain/media/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../ui/Screen.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { FileStep } from './FileStep.tsx';
import { PreviewStep } from './PreviewStep.tsx';
import { ResultStep } from './ResultStep.tsx';

type Step = { name: 'file' } | { name: 'preview'; file: Media } | { name: 'result'; report: ImportReport };

export function ImportScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState<ImportKind>(importKindSchema.safeParse(parameters.kind).data ?? 'assets');
  const [step, setStep] = useState<Step>({ name: 'file' });
  const restartImport = (): void => setStep({ name: 'file' });

  return (
    <PermissionGuard title="Import" permission="settings:write">
      <Screen title={step.name === 'file' ? 'Import' : `Import ${kind}`}>
        {step.name === 'file' && (
          <FileStep
            kind={kind}
            onChangeKind={setKind}
            onUpload={(file) => setStep({ name: 'preview', file })}
          />
        )}
        {step.name === 'preview' && (
          <PreviewStep
            kind={kind}
            file={step.file}
            onRestart={restartImport}
            onImport={(report) => setStep({ name: 'result', report })}
          />
        )}
        {step.name === 'result' && <ResultStep kind={kind} report={step.report} onRestart={restartImport} />}
      </Screen>
    </PermissionGuard>
  );
}
