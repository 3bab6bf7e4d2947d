import type { QueryParameters } from '../../api/sendRequest.ts';
import type { PickedFile } from '../../platform/mediaServices.ts';
import { useServices } from '../../platform/services.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { useAirport } from '../../sync/airportContext.ts';

interface DocumentUpload {
  /** Resolves to undefined if the user cancels. */
  pickDocument: () => Promise<PickedFile | undefined>;
  /** Posts the file as the raw body of `path`, which is relative to the airport. Throws ApiError or NetworkError. */
  sendDocument: <Result>(file: PickedFile, path: string, query?: QueryParameters) => Promise<Result>;
}

/** For files that the server reads and does not keep, such as imports. */
export function useDocumentUpload(): DocumentUpload {
  const { mediaPicker } = useServices();
  const { fileClient } = useAccount();
  const airport = useAirport();
  return {
    pickDocument: async () => (await mediaPicker.pickDocuments({ allowsMultiple: false }))[0],
    sendDocument: (file, path, query) =>
      fileClient.uploadFile({ method: 'POST', path: `/airports/${airport.id}${path}`, query, file }),
  };
}
