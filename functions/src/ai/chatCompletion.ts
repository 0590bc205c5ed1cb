import {HttpsError} from 'firebase-functions/https';
import {z} from 'zod';
import {buildRewriteError} from './rewriteError';
import type {AiSettings} from './settings';

// The limit includes a reasoning model's hidden tokens.
const MAX_COMPLETION_TOKENS = 4_096;

const LEADING_REASONING_PATTERN = /^\s*<think>[\s\S]*?(<\/think>|$)/;

const completionSchema = z.object({
  choices: z
    .array(
      z.object({
        message: z.object({content: z.string().nullish()}),
        finish_reason: z.string().nullish(),
      }),
    )
    .min(1),
});

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

async function postChatRequest(
  settings: AiSettings,
  messages: ChatMessage[],
  signal: AbortSignal,
): Promise<z.infer<typeof completionSchema>> {
  const response = await fetch(`${settings.baseUrl}/chat/completions`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Authorization: `Bearer ${settings.apiKey}`},
    body: JSON.stringify({
      model: settings.model,
      messages,
      [settings.tokenLimitParameter]: MAX_COMPLETION_TOKENS,
    }),
    redirect: 'error',
    signal,
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw buildRewriteError('providerError', `The AI endpoint returned status ${response.status}`);
  }
  return completionSchema.parse(await response.json());
}

/** Makes one request, without retries, and returns the complete reply. */
export async function requestChatCompletion(
  settings: AiSettings,
  messages: ChatMessage[],
): Promise<string> {
  const signal = AbortSignal.timeout(settings.timeoutMs);
  const {choices} = await postChatRequest(settings, messages, signal).catch((error: Error) => {
    if (signal.aborted) {
      throw buildRewriteError('timeout', `The AI endpoint took over ${settings.timeoutMs} ms`);
    }
    // The message of a parse error can quote the user's text.
    throw error instanceof HttpsError
      ? error
      : buildRewriteError('providerError', `The AI request failed with ${error.name}`);
  });

  const [{message, finish_reason: finishReason}] = choices;
  if (finishReason === 'length') {
    throw buildRewriteError('truncated', 'The completion has finish_reason "length"');
  }
  const content = message.content?.replace(LEADING_REASONING_PATTERN, '').trim();
  if (!content || finishReason === 'content_filter') {
    throw buildRewriteError('providerError', `No usable content; finish_reason "${finishReason}"`);
  }
  return content;
}
