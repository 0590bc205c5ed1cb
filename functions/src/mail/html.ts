import {LINK_PATTERN} from '@pitchfolio/domain';
import escapeHtml from 'escape-html';

// With a capturing group, `split` puts each link at an odd index.
const LINK_SEPARATOR_PATTERN = new RegExp(`(${LINK_PATTERN.source})`, 'i');

function buildAnchor(link: string): string {
  const url = /^https?:\/\//i.test(link) ? link : `https://${link}`;
  return `<a href="${escapeHtml(url)}">${escapeHtml(link)}</a>`;
}

/** Escapes `text`, keeps its line breaks and makes its web links clickable. */
export function convertTextToHtml(text: string): string {
  return text
    .split(LINK_SEPARATOR_PATTERN)
    .map((part, index) => (index % 2 === 1 ? buildAnchor(part) : escapeHtml(part)))
    .join('')
    .replace(/\r?\n/g, '<br>\n');
}
