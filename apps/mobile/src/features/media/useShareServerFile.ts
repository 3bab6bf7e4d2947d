import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errors.ts';
import type { QueryParameters } from '../../api/sendRequest.ts';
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

/** Downloads a report or an export and opens the share sheet. A failure is shown as a toast. */
export function useShareServerFile(): {
  shareServerFile: (file: ServerFile) => void;
  isDownloading: boolean;
} {
  const { shareFile } = useServices();
  const { fileClient } = useAccount();
  const airport = useAirport();

  const { mutate, isPending } = useMutation({
    async mutationFn({ path, query, fileName, mime }: ServerFile) {
      const uri = await fileClient.downloadFile({
        path: `/airports/${airport.id}${path}`,
        query,
        cacheKey: getFileCacheKey('exports', fileName),
      });
      await shareFile({ uri, fileName, mime });
    },
    onError: (error, { fileName }) =>
      showToast({ tone: 'danger', title: `Could not get ${fileName}`, body: getErrorMessage(error) }),
  });
  return { shareServerFile: mutate, isDownloading: isPending };
}
