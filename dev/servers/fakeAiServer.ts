import {
  type JsonResponse,
  NOT_FOUND_RESPONSE,
  type RunningServer,
  startJsonServer,
} from './jsonServer';

export type ScriptedAiReply = {status: number} | {content: string | null; finishReason: string};

interface AiScript {
  /** The reply applies once, to the next request whose messages contain this text. */
  marker: string;
  reply: ScriptedAiReply;
}

interface ChatRequest {
  model: string;
  messages: {role: string; content: string}[];
}

export interface RecordedAiRequest {
  authorization: string | undefined;
  body: ChatRequest;
}

/** The fields of the `personalise` function's prompt that the fake uses. */
interface RewritePrompt {
  tone: 'warmer' | 'shorter' | 'formal';
  recipient: {org: string | null};
  message: string;
}

const LINK_OR_PLACEHOLDER_PATTERN = /https?:\/\/|\[\[\d+\]\]/;

function shortenParagraph(paragraph: string): string {
  return paragraph
    .split(/(?<=[.?!]) +/)
    .filter((sentence, index) => index === 0 || LINK_OR_PLACEHOLDER_PATTERN.test(sentence))
    .join(' ');
}

function rewriteMessage({tone, recipient, message}: RewritePrompt): string {
  switch (tone) {
    case 'warmer': {
      const opening = `I hope all is well${recipient.org ? ` at ${recipient.org}` : ''}. `;
      return message.replace(/^(?:(?:Hi|Hello|Dear)[^,\n]*,\s+)?/, greeting => greeting + opening);
    }
    case 'shorter':
      return message.split('\n\n').map(shortenParagraph).join('\n\n');
    case 'formal':
      return message
        .replace(/^(?:Hi|Hello)\b/, 'Dear')
        .replace(/\bThanks\b/g, 'Thank you')
        .replace(/\b[Hh]ere is\b/g, 'I am pleased to share');
  }
}

function buildResponse(reply: ScriptedAiReply): JsonResponse {
  if ('status' in reply) {
    const error = {message: 'Scripted failure', type: 'server_error', code: null};
    return {status: reply.status, body: {error}};
  }
  const message = {role: 'assistant', content: reply.content};
  const choice = {index: 0, message, finish_reason: reply.finishReason};
  return {status: 200, body: {object: 'chat.completion', choices: [choice]}};
}

function hasMarker(request: ChatRequest, marker: string): boolean {
  return request.messages.some(message => message.content.includes(marker));
}

/** Starts an OpenAI-compatible endpoint, with base URL `/v1`, that rewrites by fixed rules. */
export function startFakeAiServer(port: number): Promise<RunningServer> {
  const requests: RecordedAiRequest[] = [];
  const scripts = new Set<AiScript>();

  function takeReply(request: ChatRequest): ScriptedAiReply {
    const script = [...scripts].find(({marker}) => hasMarker(request, marker));
    if (script) {
      scripts.delete(script);
      return script.reply;
    }
    const prompt = JSON.parse(request.messages[request.messages.length - 1].content);
    return {content: rewriteMessage(prompt), finishReason: 'stop'};
  }

  return startJsonServer(port, ({route, query, headers, body}) => {
    switch (route) {
      case 'POST /v1/chat/completions':
        requests.push({authorization: headers.authorization, body: body as ChatRequest});
        return buildResponse(takeReply(body as ChatRequest));
      case 'POST /replies':
        scripts.add(body as AiScript);
        return {status: 200, body: {}};
      case 'GET /requests': {
        const marker = query.get('marker') ?? '';
        return {status: 200, body: requests.filter(request => hasMarker(request.body, marker))};
      }
      default:
        return NOT_FOUND_RESPONSE;
    }
  });
}
