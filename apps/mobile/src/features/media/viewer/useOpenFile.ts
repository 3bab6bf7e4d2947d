import type { MediaFile } from '@airfield/domain/media/schemas';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../../api/errors.ts';
import type { LocalDocument } from '../../../platform/mediaServices.ts';
import { useAccount } from '../../../sync/accountContext.ts';
import { useAirport } from '../../../sync/airportContext.ts';

interface FileOpener {
  openFile: () => void;
  isOpening: boolean;
  errorMessage: string | null;
}

/** Downloads `file` unless the phone has it, and hands it to a system viewer or the share sheet. */
export function useOpenFile(
  file: MediaFile,
  open: (localDocument: LocalDocument) => Promise<void>,
): FileOpener {
  const { mediaLoader } = useAccount();
  const airport = useAirport();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () =>
      open({
        uri: await mediaLoader.loadFileUri(airport.id, file),
        fileName: file.fileName,
        mime: file.mime,
      }),
  });
  return { openFile: () => mutate(), isOpening: isPending, errorMessage: error && getErrorMessage(error) };
}
