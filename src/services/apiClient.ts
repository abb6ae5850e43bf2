import type { TokenPair } from '@sorrel/domain';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

import { revokeTokens, rotateTokens } from './authApi';
import { hasErrorCode, type RequestError } from './requestError';
import { sendRequest } from './sendRequest';

export interface TokenListener {
  onTokensRotated(tokens: TokenPair): Promise<void>;
  /** Only the server's explicit refusal of the refresh token triggers this, never a network fault. */
  onTokensRejected(error: RequestError): void;
}

/** Sends requests as the signed-in user and refreshes the access token when it expires. */
export class ApiClient {
  private pendingRefresh: Promise<void> | undefined;

  constructor(
    private readonly http: AxiosInstance,
    private tokens: TokenPair,
    private readonly listener: TokenListener,
  ) {}

  async requestBody<Body>(config: AxiosRequestConfig): Promise<Body> {
    const response = await this.requestResponse<Body>(config);
    return response.data;
  }

  async requestResponse<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const tokensAtStart = this.tokens;
    try {
      return await this.sendWithToken<Body>(config);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
    }
    // Concurrent requests share one refresh; a request that fails after it just uses the new token.
    if (this.tokens === tokensAtStart) {
      this.pendingRefresh ??= this.refreshTokens();
      await this.pendingRefresh;
    }
    return this.sendWithToken<Body>(config);
  }

  /** For a native download, which cannot retry after a 401. The access token is refreshed first. */
  async createDownloadHeaders(): Promise<Record<string, string>> {
    this.pendingRefresh ??= this.refreshTokens();
    await this.pendingRefresh;
    return { Authorization: `Bearer ${this.tokens.accessToken}` };
  }

  revokeSession(): Promise<void> {
    return revokeTokens(this.http, this.tokens.refreshToken);
  }

  private sendWithToken<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const headers = { ...config.headers, Authorization: `Bearer ${this.tokens.accessToken}` };
    return sendRequest<Body>(this.http, { ...config, headers });
  }

  private async refreshTokens(): Promise<void> {
    try {
      const tokens = await rotateTokens(this.http, this.tokens.refreshToken);
      await this.listener.onTokensRotated(tokens);
      this.tokens = tokens;
    } catch (error) {
      if (hasErrorCode(error, 'session_ended', 'account_deleted')) {
        this.listener.onTokensRejected(error);
      }
      throw error;
    } finally {
      this.pendingRefresh = undefined;
    }
  }
}
