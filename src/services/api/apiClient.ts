import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { z, type ZodType } from 'zod';

import type { Environment } from '@/services/environment';

import { ApiError, parseErrorReply } from './apiError';

const DEFAULT_TIMEOUT_MS = 10_000;

function parseJsonReply(body: string, url?: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new ApiError('unexpectedReply', `reply from ${url} is not JSON`);
  }
}

/** Calls the server, as the holder of `token` if given. Every failure is an `ApiError`. */
export class ApiClient {
  readonly baseUrl: string;
  readonly authHeaders: Record<string, string>;
  private readonly http: AxiosInstance;

  constructor(
    { apiUrl, connectivity }: Pick<Environment, 'apiUrl' | 'connectivity'>,
    token?: string,
  ) {
    this.baseUrl = apiUrl;
    this.authHeaders = token ? { Authorization: `Bearer ${token}` } : {};
    this.http = axios.create({
      baseURL: apiUrl,
      adapter: connectivity.sendRequest,
      headers: this.authHeaders,
      timeout: DEFAULT_TIMEOUT_MS,
      responseType: 'text',
    });
  }

  /** Returns the text of the reply's body. */
  async sendRequest(request: AxiosRequestConfig): Promise<string> {
    try {
      return (await this.http.request<string>(request)).data;
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      if (error.response) throw parseErrorReply(error.response.status, error.response.data);
      throw new ApiError('cantConnect', `no reply from ${request.url}: ${error.code}`);
    }
  }

  /**
   * Returns the reply's body, validated by `schema`. Fields that `schema` lacks are kept, so that
   * editing a record does not erase what a later version of the app wrote to it.
   */
  async fetchJson<Reply>(schema: ZodType<Reply>, request: AxiosRequestConfig): Promise<Reply> {
    const reply = parseJsonReply(await this.sendRequest(request), request.url);
    if (!z.validate(schema, reply)) {
      throw new ApiError('schemaMismatch', `reply from ${request.url} does not match its schema`);
    }
    return reply as Reply;
  }
}
