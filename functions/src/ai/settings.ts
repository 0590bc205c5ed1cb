import {defineSecret, defineString} from 'firebase-functions/params';
import {isLoopbackHost} from '../common/loopback';
import {buildRewriteError} from './rewriteError';

const AI_TIMEOUT_MS = 20_000;

const aiBaseUrl = defineString('AI_BASE_URL', {default: ''});
const aiModel = defineString('AI_MODEL', {default: ''});
const aiTokenLimitParameter = defineString('AI_TOKEN_LIMIT_PARAMETER', {
  default: 'max_completion_tokens',
});
const aiApiKey = defineSecret('AI_API_KEY');

export const AI_SECRETS = [aiApiKey];

export interface AiSettings {
  baseUrl: string;
  model: string;
  apiKey: string;
  /** `max_completion_tokens`, or `max_tokens` for older servers. */
  tokenLimitParameter: string;
  timeoutMs: number;
}

export function getAiSettings(): AiSettings {
  const baseUrl = aiBaseUrl.value().replace(/\/$/, '');
  const model = aiModel.value();
  if (!URL.canParse(baseUrl) || !model) {
    throw buildRewriteError('notConfigured', 'AI_BASE_URL and AI_MODEL must be set');
  }
  const {protocol, hostname} = new URL(baseUrl);
  if (protocol !== 'https:' && !isLoopbackHost(hostname)) {
    throw buildRewriteError('notConfigured', 'AI_BASE_URL must use https unless it is loopback');
  }
  return {
    baseUrl,
    model,
    apiKey: aiApiKey.value(),
    tokenLimitParameter: aiTokenLimitParameter.value(),
    timeoutMs: AI_TIMEOUT_MS,
  };
}
