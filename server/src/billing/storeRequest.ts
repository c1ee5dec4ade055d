/** A purchase takes up to three store requests, and the app waits 15 s for the response. */
const STORE_TIMEOUT_MS = 4500;

export class StoreResponseError extends Error {
  /** The logger records `code` and omits `message`. */
  readonly code: string;

  constructor({ status, url }: Response) {
    super(`${new URL(url).host} responded with status ${status}`);
    this.code = `HTTP_${status}`;
  }
}

export function requestStore(url: string, init: RequestInit): Promise<Response> {
  return fetch(url, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
}
