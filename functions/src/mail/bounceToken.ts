import {randomBytes} from 'node:crypto';

/** Some relays replace Message-ID, so the token is also sent in this header. */
export const BOUNCE_TOKEN_HEADER = 'X-Pitchfolio-Token';

const BOUNCE_TOKEN_PATTERN = /\bpf-[0-9a-f]{40}\b/;

export function generateBounceToken(): string {
  return `pf-${randomBytes(20).toString('hex')}`;
}

export function findBounceToken(text: string): string | null {
  return BOUNCE_TOKEN_PATTERN.exec(text)?.[0] ?? null;
}
