import { assertImportFormat, assertImportSize } from '@airfield/domain/imports/rules';
import type { ImportKind, ImportReport, ImportRequest } from '@airfield/domain/imports/schemas';
import { getMediaPath } from '@airfield/domain/media/rules';
import type { Media } from '@airfield/domain/media/schemas';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../platform/services.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { refreshEntity } from '../../sync/recordCache.ts';
import { IMPORT_KINDS } from './importKinds.ts';

const IMPORT_TIMEOUT_MS = 180_000;

function useSendImportRequest(path: string): (body: ImportRequest) => Promise<ImportReport> {
  const { api } = useAccount();
  const airport = useAirport();
  return (body) =>
    api.request({
      method: 'POST',
      path: `/airports/${airport.id}${path}`,
      body,
      timeoutMs: IMPORT_TIMEOUT_MS,
    });
}

/** Opens the document picker and uploads the choice as a private file. The result is null if the user cancels. */
export function useUploadImportFile(
  onProgress: (ratio: number) => void,
): UseMutationResult<Media | null, Error, ImportKind> {
  const { mediaPicker, createId } = useServices();
  const { fileClient } = useAccount();
  const airport = useAirport();

  return useMutation({
    async mutationFn(kind) {
      const [file] = await mediaPicker.pickDocuments({ allowsMultiple: false });
      if (!file) return null;

      assertImportFormat(kind, file.fileName);
      assertImportSize(file.sizeBytes);
      onProgress(0);
      return fileClient.uploadFile<Media>({
        path: getMediaPath(airport.id, createId()),
        query: { fileName: file.fileName },
        file,
        onProgress,
      });
    },
  });
}

/** Keeps the previous report while changed options are checked. */
export function useImportPreview(request: ImportRequest): UseQueryResult<ImportReport> {
  const airport = useAirport();
  const sendRequest = useSendImportRequest('/imports/preview');
  return useQuery({
    queryKey: [airport.id, 'importPreview', request],
    queryFn: () => sendRequest(request),
    placeholderData: keepPreviousData,
    // A large file takes seconds to check, so only the user repeats the check.
    staleTime: 'static',
    retry: false,
    gcTime: 0,
  });
}

export function useCommitImport(): UseMutationResult<ImportReport, Error, ImportRequest> {
  const { playSuccessHaptic } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useSendImportRequest('/imports'),
    onSuccess(_report, { kind }) {
      playSuccessHaptic();
      for (const entity of IMPORT_KINDS[kind].entities) void refreshEntity(queryClient, entity);
    },
  });
}
