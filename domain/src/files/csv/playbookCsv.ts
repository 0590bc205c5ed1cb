import {InputError} from '../../InputError';
import type {ItemKind} from '../../model';
import {ITEM_KIND_LABELS, type PlaybookItemDetails, playbookItemFormSchema} from '../../playbooks';
import {truncateText} from '../../text';
import {collapseToSingleLine} from '../../sharing/composeMessage';
import {describeFirstIssue, type ParsedRow} from '../parsedRows';
import {buildAliasMap, getAliasKey} from './aliases';
import {openCsvTable, readTableRows} from './csvTable';
import {formatCsvHeader, formatCsvRows} from './csvWriter';

type ItemField = keyof PlaybookItemDetails;

const MAX_QUOTED_KIND_LENGTH = 40;

const FIELD_LABELS: Record<ItemField, string> = {
  kind: 'Kind',
  title: 'Title',
  subject: 'Subject',
  body: 'Message',
  mediaUrl: 'Link',
};

const FIELDS_BY_HEADER = buildAliasMap<ItemField>({
  kind: ['kind', 'type', 'item type', 'message type'],
  title: ['title', 'name', 'item', 'item title', 'item name'],
  subject: ['subject', 'email subject', 'subject line'],
  body: ['message', 'body', 'text', 'template', 'message text', 'message body', 'email body'],
  mediaUrl: ['link', 'url', 'media', 'media link', 'media url'],
});

const KINDS_BY_NAME = buildAliasMap<ItemKind>({
  pitch: [ITEM_KIND_LABELS.pitch, 'pitch', 'deck', 'presentation', 'slides'],
  video: [ITEM_KIND_LABELS.video, 'video', 'demo'],
  datasheet: [ITEM_KIND_LABELS.datasheet, 'brochure', 'spec sheet'],
  thankyou: [ITEM_KIND_LABELS.thankyou, 'thank you', 'thanks'],
  followup: [ITEM_KIND_LABELS.followup],
  request: [ITEM_KIND_LABELS.request, 'request', 'action', 'call to action'],
  other: [ITEM_KIND_LABELS.other],
});

function countKnownHeaders(cells: string[]): number {
  return new Set(cells.map(cell => FIELDS_BY_HEADER.get(getAliasKey(cell))).filter(Boolean)).size;
}

function parseItem(
  getCell: (field: ItemField) => string,
  rowNumber: number,
): ParsedRow<PlaybookItemDetails> {
  const kindName = getCell('kind');
  const kind = kindName === '' ? 'other' : KINDS_BY_NAME.get(getAliasKey(kindName));
  if (!kind) {
    const quotedName = truncateText(kindName, MAX_QUOTED_KIND_LENGTH);
    const labels = Object.values(ITEM_KIND_LABELS).join(', ');
    return {rowNumber, reason: `Kind: Change “${quotedName}” to one of ${labels}.`};
  }

  const result = playbookItemFormSchema.safeParse({
    kind,
    title: collapseToSingleLine(getCell('title')) || ITEM_KIND_LABELS[kind],
    subject: collapseToSingleLine(getCell('subject')),
    body: getCell('body'),
    mediaUrl: getCell('mediaUrl'),
  });
  return result.success
    ? {rowNumber, value: result.data}
    : {rowNumber, reason: describeFirstIssue(result.error, FIELD_LABELS)};
}

/** Yields the item or the skip reason of each row. Throws an InputError without a message column. */
export function readPlaybookCsv(text: string): Generator<ParsedRow<PlaybookItemDetails>> {
  const table = openCsvTable(text, countKnownHeaders);
  const fields = table.headers.map(header => FIELDS_BY_HEADER.get(getAliasKey(header)));
  if (!fields.includes('body')) {
    throw new InputError(
      'This file has no “message” column. Add a header row that names its columns: kind, title, subject, message, link.',
    );
  }

  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) < index);
  if (repeatedField) {
    const headers = table.headers.filter((_, index) => fields[index] === repeatedField);
    throw new InputError(
      `The columns “${headers.join('” and “')}” mean the same thing. Keep one, and rename or remove the rest.`,
    );
  }
  return readTableRows(table, (cells, rowNumber) =>
    parseItem(field => cells[fields.indexOf(field)] ?? '', rowNumber),
  );
}

export function formatPlaybookCsv(items: PlaybookItemDetails[]): string {
  const rows = items.map(item => [
    ITEM_KIND_LABELS[item.kind],
    item.title,
    item.subject ?? '',
    item.body,
    item.mediaUrl ?? '',
  ]);
  return formatCsvHeader(['kind', 'title', 'subject', 'message', 'link']) + formatCsvRows(rows);
}
