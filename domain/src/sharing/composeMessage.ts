import type {PlaybookItem} from '../model';
import {findLinkKeys} from './links';
import type {MergeValues} from './mergeFields';
import {listBlankFields, type RenderedTemplate, renderTemplate} from './renderTemplate';

type MessageTemplate = Pick<PlaybookItem, 'title' | 'subject' | 'body' | 'mediaUrl'>;

interface ComposedMessage extends RenderedTemplate {
  subject: string;
}

/** Replaces each run of white space or control characters with one space, as a header needs. */
export function collapseToSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Adds `mediaUrl` on a line of its own unless `text` already contains that link. */
export function appendMediaLink(text: string, mediaUrl: string | null): string {
  if (!mediaUrl || text.split(/\s/).includes(mediaUrl)) {
    return text;
  }
  const [mediaLinkKey] = findLinkKeys(mediaUrl);
  return findLinkKeys(text).includes(mediaLinkKey) ? text : `${text.trimEnd()}\n${mediaUrl}`.trim();
}

/** Fills the item's subject, which defaults to its title. */
export function renderSubject(item: MessageTemplate, values: MergeValues): RenderedTemplate {
  const subject = renderTemplate(item.subject?.trim() || item.title, values);
  return {...subject, text: collapseToSingleLine(subject.text)};
}

/** Returns the item's message as its recipient reads it, with the media link included once. */
export function composeMessage(item: MessageTemplate, values: MergeValues): ComposedMessage {
  const subject = renderSubject(item, values);
  const body = renderTemplate(item.body, values);
  return {
    subject: subject.text,
    text: appendMediaLink(body.text.trim(), item.mediaUrl),
    ...listBlankFields([subject, body]),
  };
}
