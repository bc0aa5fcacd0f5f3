const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export interface FormRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface FormResponse {
  status: number;
  body: string;
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export function sendForm(
  form: FormData,
  { url, headers, signal, onProgress }: FormRequest,
): Promise<FormResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`POST ${url} got no response`));
    request.ontimeout = () => reject(new Error(`POST ${url} exceeded ${UPLOAD_TIMEOUT_MS} ms`));
    request.onabort = () => reject(new Error(`POST ${url} was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
