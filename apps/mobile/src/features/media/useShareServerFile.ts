import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errors.ts';
import type { QueryParameters } from '../../api/sendRequest.ts';
import type { LocalDocument } from '../../platform/mediaServices.ts';
import { useServices } from '../../platform/services.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { getFileCacheKey } from '../../sync/mediaLoader.ts';
import { showToast } from '../../ui/toast.ts';

interface ServerFile {
  /** Relative to the airport. */
  path: string;
  query?: QueryParameters;
  fileName: string;
  mime: string;
}

/** Downloads a report or an export and hands it to `open`. A failure is shown as a toast. */
export function useOpenServerFile(open: (localDocument: LocalDocument) => Promise<void>): {
  openServerFile: (file: ServerFile) => void;
  isDownloading: boolean;
} {
  const { fileClient } = useAccount();
  const airport = useAirport();

  const { mutate, isPending } = useMutation({
    async mutationFn({ path, query, fileName, mime }: ServerFile) {
      const uri = await fileClient.downloadFile({
        path: `/airports/${airport.id}${path}`,
        query,
        cacheKey: getFileCacheKey('exports', fileName),
      });
      await open({ uri, fileName, mime });
    },
    onError: (error, { fileName }) =>
      showToast({ tone: 'danger', title: `Could not get ${fileName}`, body: getErrorMessage(error) }),
  });
  return { openServerFile: mutate, isDownloading: isPending };
}

export function useShareServerFile(): {
  shareServerFile: (file: ServerFile) => void;
  isDownloading: boolean;
} {
  const { openServerFile, isDownloading } = useOpenServerFile(useServices().shareFile);
  return { shareServerFile: openServerFile, isDownloading };
}
