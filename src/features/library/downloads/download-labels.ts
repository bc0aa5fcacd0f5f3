import type { DownloadStatus } from './stored-files';

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < 1_000_000
    ? `${Math.ceil(sizeBytes / 1000)} KB`
    : `${(sizeBytes / 1_000_000).toFixed(1)} MB`;
}

export function describeDownload({ state, receivedBytes, sizeBytes }: DownloadStatus): string {
  const size = formatFileSize(sizeBytes);
  const descriptions: Record<DownloadStatus['state'], string> = {
    unavailable: 'Not available',
    available: `${size} to download`,
    downloading: `${formatFileSize(receivedBytes)} of ${size}`,
    paused: `Paused at ${Math.floor((100 * receivedBytes) / sizeBytes)}%`,
    complete: `On this phone · ${size}`,
    outdated: `New edition · ${size}`,
  };
  return descriptions[state];
}
