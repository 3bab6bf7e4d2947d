const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "340 KB", "12.5 MB" */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}

/** "0:14", "12:05" */
export function formatVideoDuration(durationMs: number): string {
  const secondCount = Math.round(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
