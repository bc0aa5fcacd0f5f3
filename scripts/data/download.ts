const IDLE_TIMEOUT_MS = 60_000;

interface DownloadOptions {
  /** Requests go to `<mirrorUrl>/<host>/<path>` instead of the publisher. */
  mirrorUrl: string | undefined;
  /** `totalBytes` is undefined when the response has no Content-Length. */
  onProgress(receivedBytes: number, totalBytes: number | undefined): void;
}

/** Rejects on an error status, a truncated body, or IDLE_TIMEOUT_MS without data. */
export async function downloadUrl(
  url: string,
  { mirrorUrl, onProgress }: DownloadOptions,
): Promise<Buffer> {
  const requestUrl = mirrorUrl ? url.replace(/^https?:\/\//, `${mirrorUrl}/`) : url;
  const controller = new AbortController();
  const idleTimer = setTimeout(
    () => controller.abort(new Error(`no data for ${IDLE_TIMEOUT_MS} ms`)),
    IDLE_TIMEOUT_MS,
  );
  try {
    const response = await fetch(requestUrl, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`status ${response.status}`);
    const isCompressed = response.headers.has('Content-Encoding');
    const totalBytes = isCompressed
      ? undefined
      : Number(response.headers.get('Content-Length')) || undefined;
    const reader = response.body.getReader();
    const chunks: Uint8Array[] = [];
    let receivedBytes = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      idleTimer.refresh();
      chunks.push(chunk.value);
      receivedBytes += chunk.value.length;
      onProgress(receivedBytes, totalBytes);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    throw new Error(`GET ${requestUrl}: ${error instanceof Error ? error.message : error}`, {
      cause: error,
    });
  } finally {
    clearTimeout(idleTimer);
  }
}
