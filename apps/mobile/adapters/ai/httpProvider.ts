import { buildPrompt, type Prompt } from '@fellglow/core/ai/prompts';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { AiError, type AiFailure, type AiProvider } from '@/services/ai';

const KEY_CHECK_TIMEOUT_MS = 10_000;
const ANSWER_TIMEOUT_MS = 60_000;

export interface ProviderConfig {
  baseUrl: string;
  model: string;
}

export interface ProviderResponse {
  status: number;
  data: unknown;
}

/** All that differs between the providers' HTTP APIs. Paths are relative to `baseUrl`. */
export interface ProviderProtocol {
  keyCheckPath: string;
  getHeaders(key: string): Record<string, string>;
  buildRequest(prompt: Prompt, model: string): { url: string; data: object };
  /** Undefined or blank if `body` holds no answer. */
  readAnswer(body: unknown): string | undefined;
  isKeyRejected(response: ProviderResponse): boolean;
  /** True if the key authenticated, but is not permitted to read `keyCheckPath`. */
  isKeyRestricted?(response: ProviderResponse): boolean;
}

function getStatusFailure(status: number): AiFailure {
  if (status === 402 || status === 429) return 'quotaExceeded';
  return status >= 500 ? 'unavailable' : 'refused';
}

export function createHttpProvider(
  protocol: ProviderProtocol,
  { baseUrl, model }: ProviderConfig,
): AiProvider {
  const http = axios.create({
    baseURL: baseUrl,
    validateStatus: () => true,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest(key: string, request: AxiosRequestConfig): Promise<ProviderResponse> {
    try {
      return await http.request({ ...request, headers: protocol.getHeaders(key) });
    } catch (error) {
      // An axios error holds the request's headers, so it must not leave this function.
      throw new AiError(
        isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
      );
    }
  }

  return {
    async validate(key, signal) {
      const request = { url: protocol.keyCheckPath, timeout: KEY_CHECK_TIMEOUT_MS, signal };
      const response = await sendRequest(key, request).catch(() => null);
      if (!response) return 'unchecked';
      if (protocol.isKeyRejected(response)) return 'rejected';
      return response.status === 200 || protocol.isKeyRestricted?.(response)
        ? 'accepted'
        : 'unchecked';
    },

    async ask(context, question, { key, signal }) {
      const response = await sendRequest(key, {
        ...protocol.buildRequest(buildPrompt({ context, question }), model),
        method: 'post',
        timeout: ANSWER_TIMEOUT_MS,
        signal,
      });
      if (protocol.isKeyRejected(response)) throw new AiError('keyRejected');
      if (response.status !== 200) throw new AiError(getStatusFailure(response.status));
      const answer = protocol.readAnswer(response.data)?.trim();
      if (!answer) throw new AiError('unreadable');
      return answer;
    },
  };
}
