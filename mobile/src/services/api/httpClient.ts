import axios, { type AxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { convertAxiosError, type ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ServerConnection {
  serverUrl: string;
  httpAdapter: CreateAxiosDefaults['adapter'];
}

interface Authorization {
  token: string;
  /** Aborts every request when the session ends. */
  signal: AbortSignal;
  onUnauthorized: (error: ApiError) => void;
}

/** Every failed request rejects with an `ApiError`. */
export function createHttpClient(
  { serverUrl, httpAdapter }: ServerConnection,
  authorization?: Authorization,
): AxiosInstance {
  const http = axios.create({
    baseURL: serverUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal: authorization?.signal,
    headers: authorization && { Authorization: `Bearer ${authorization.token}` },
  });
  http.interceptors.response.use(null, (axiosError: AxiosError) => {
    const error = convertAxiosError(axiosError);
    if (error.code === 'unauthorized' || error.code === 'account_deleted')
      authorization?.onUnauthorized(error);
    throw error;
  });
  return http;
}
