import {z} from 'zod';

// A colon before digits introduces a port, as in example.com:8443/deck.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const PUBLIC_HOSTNAME_PATTERN = /^(?:[^.]+\.)+\p{L}[^.]+$/u;

const urlSchema = z.url();

/**
 * Returns `text` as an absolute https URL, adding the scheme when it has none. Returns null for
 * another scheme, embedded credentials, inner white space, or a host that is not a domain name.
 */
export function normalizeMediaUrl(text: string): string | null {
  const trimmedText = text.trim();
  const absoluteText = SCHEME_PATTERN.test(trimmedText) ? trimmedText : `https://${trimmedText}`;
  if (/\s/.test(absoluteText) || !urlSchema.safeParse(absoluteText).success) {
    return null;
  }

  const url = new URL(absoluteText);
  const hasCredentials = url.username !== '' || url.password !== '';
  const isAllowed =
    url.protocol === 'https:' && !hasCredentials && PUBLIC_HOSTNAME_PATTERN.test(url.hostname);
  return isAllowed ? url.href : null;
}

/** Returns `url` without its scheme and trailing slash, for display. */
export function formatMediaUrl(url: string): string {
  return url.replace(/^https:\/\//, '').replace(/\/$/, '');
}
