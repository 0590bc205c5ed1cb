import type {Channel, ContactDraft, PlaybookItem, User} from '../model';
import {isMediaRequired} from '../playbooks';
import {appendMediaLink, renderSubject} from './composeMessage';
import {findLinkKeys} from './links';
import {buildMergeValues, type MergeField} from './mergeFields';
import {findPlaceholders, listBlankFields, renderTemplate} from './renderTemplate';

/** What the user has typed over an item. An absent field follows the item. */
export interface MessageEdits {
  subject?: string;
  text?: string;
  mediaUrl?: string;
}

export interface DraftMessage {
  item: PlaybookItem;
  subject: string;
  /** The editable text, to which `finalText` adds the media link. */
  text: string;
  finalText: string;
  mediaUrl: string | null;
  isEdited: boolean;
  isLinkMissing: boolean;
  unknownFields: string[];
  emptyFields: MergeField[];
  /** Placeholders that the user typed. Only an item's own are filled in. */
  typedPlaceholders: string[];
}

export function buildDraftMessage(
  draft: {item: PlaybookItem; edits: MessageEdits; channel: Channel},
  contact: ContactDraft,
  sender: User,
): DraftMessage {
  const {item, edits, channel} = draft;
  const mediaUrl = item.mediaUrl ?? edits.mediaUrl ?? null;
  const values = buildMergeValues(contact, sender, mediaUrl);
  const itemSubject = renderSubject(item, values);
  const itemBody = renderTemplate(item.body, values);
  const {subject = itemSubject.text, text = itemBody.text} = edits;
  const hasSubject = channel === 'email';

  return {
    item,
    subject,
    text,
    finalText: appendMediaLink(text.trim(), mediaUrl),
    mediaUrl,
    isEdited: subject !== itemSubject.text || text !== itemBody.text || mediaUrl !== item.mediaUrl,
    isLinkMissing: isMediaRequired(item.kind) && !mediaUrl && findLinkKeys(text).length === 0,
    ...listBlankFields(hasSubject ? [itemSubject, itemBody] : [itemBody]),
    typedPlaceholders: findPlaceholders(hasSubject ? `${subject}\n${text}` : text),
  };
}
