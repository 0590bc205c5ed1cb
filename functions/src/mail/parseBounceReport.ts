import {normalizeEmailAddress} from '@pitchfolio/domain';
import PostalMime from 'postal-mime';
import {BOUNCE_TOKEN_HEADER, findBounceToken} from './bounceToken';
import {classifyFailure, type DeliveryFailure, findStatusCode} from './classifyFailure';

export interface BounceRecipient {
  address: string;
  statusCode: string;
  /** Null when the report is of a delay or a success. */
  failure: DeliveryFailure | null;
  isAddressFailure: boolean;
}

export interface BounceReport {
  /** The bounce token in the headers of the returned message. */
  token: string | null;
  recipients: BounceRecipient[];
}

/** Header or delivery-status fields, keyed by lower-case name. */
type FieldGroup = Map<string, string>;

const STATUS_PART_PATTERN = /^message\/(global-)?delivery-status$/;
const RETURNED_PART_PATTERN = /^(message\/(rfc822|global|global-headers)|text\/rfc822-headers)$/;
const BLANK_LINE_PATTERN = /\r?\n[ \t]*\r?\n/;

export function buildBounceRecipient(fields: {
  address: string;
  action: string;
  statusCode: string;
  diagnostic: string;
}): BounceRecipient {
  const {address, action, statusCode, diagnostic} = fields;
  const failure = /^failed\b/i.test(action) ? classifyFailure(statusCode, diagnostic) : null;
  return {
    address: normalizeEmailAddress(address),
    statusCode,
    failure,
    isAddressFailure: failure === 'addressFailure',
  };
}

function parseFieldGroup(text: string): FieldGroup {
  const fields: FieldGroup = new Map();
  for (const line of text.replace(/\r?\n[ \t]+/g, ' ').split(/\r?\n/)) {
    const [name, ...valueParts] = line.split(':');
    fields.set(name.trim().toLowerCase(), valueParts.join(':').trim());
  }
  return fields;
}

function parseRecipient(fields: FieldGroup): BounceRecipient {
  // After forwarding, only Original-Recipient holds the address that the message was sent to.
  const typedAddress = fields.get('original-recipient') || fields.get('final-recipient') || '';
  const diagnostic = fields.get('diagnostic-code') ?? '';
  return buildBounceRecipient({
    address: typedAddress.replace(/^[^;]*;|[<>]/g, ''),
    action: fields.get('action') ?? '',
    statusCode: findStatusCode(fields.get('status') ?? '') || findStatusCode(diagnostic),
    diagnostic,
  });
}

function findReturnedToken(returnedMessage: string): string | null {
  const [headerText] = returnedMessage.trimStart().split(BLANK_LINE_PATTERN, 1);
  const headers = parseFieldGroup(headerText);
  return findBounceToken(
    headers.get(BOUNCE_TOKEN_HEADER.toLowerCase()) ?? headers.get('message-id') ?? '',
  );
}

/** Parses an RFC 3464 delivery status notification. Any other message has no recipients. */
export async function parseBounceReport(rawMessage: string | Uint8Array): Promise<BounceReport> {
  const {attachments} = await PostalMime.parse(rawMessage, {
    attachmentEncoding: 'utf8',
    // The returned message can contain another report, which must not be read as this one.
    forceRfc822Attachments: true,
  });
  const getPartText = (mimeTypePattern: RegExp): string =>
    String(attachments.find(part => mimeTypePattern.test(part.mimeType))?.content ?? '');

  return {
    token: findReturnedToken(getPartText(RETURNED_PART_PATTERN)),
    recipients: getPartText(STATUS_PART_PATTERN)
      .split(BLANK_LINE_PATTERN)
      .map(parseFieldGroup)
      .filter(fields => fields.has('final-recipient') || fields.has('original-recipient'))
      .map(parseRecipient),
  };
}
