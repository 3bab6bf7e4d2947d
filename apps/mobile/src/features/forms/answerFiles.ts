import type { MediaFile } from '@airfield/domain/media/schemas';
import { createContext, use } from 'react';

/** The uploaded, queued and picked files that the enclosed answers may refer to. */
export const AnswerFilesContext = createContext<MediaFile[]>([]);

/** Leaves out the ids whose files another phone has yet to upload. */
export function useAnswerFiles(mediaIds: string[]): MediaFile[] {
  const files = use(AnswerFilesContext);
  return mediaIds.flatMap((mediaId) => files.find(({ id }) => id === mediaId) ?? []);
}
