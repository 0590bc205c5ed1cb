import type {ShareFailureReason} from '@pitchfolio/domain';

export type DeliveryFailure = Extract<
  ShareFailureReason,
  | 'addressFailure'
  | 'mailboxFull'
  | 'messageTooLarge'
  | 'policyRefusal'
  | 'senderRefusal'
  | 'temporaryFailure'
>;

type FailureRule = [pattern: RegExp, failure: DeliveryFailure];

// Postfix and Exim refuse a sender at RCPT TO, and quote that sender's own "user unknown" failure.
const SENDER_RULES: FailureRule[] = [
  [/\bsender (address (rejected|refused|unknown)|verif)|invalid sender/i, 'senderRefusal'],
];

// RFC 3463 status codes. The first matching rule applies.
const STATUS_CODE_RULES: FailureRule[] = [
  [/^[45]\.2\.2$/, 'mailboxFull'],
  [/^4\./, 'temporaryFailure'],
  [/^5\.4\.7$/, 'temporaryFailure'],
  [/^5\.(2\.3|3\.4)$/, 'messageTooLarge'],
  [/^5\.3\.1$/, 'mailboxFull'],
  [/^5\.1\.[78]$/, 'senderRefusal'],
  [/^5\.[67]\./, 'policyRefusal'],
  [/^5\.(1\.([1236]|10)|2\.1)$/, 'addressFailure'],
];

// Many servers give no status code, or a generic one such as 5.0.0.
const DIAGNOSTIC_RULES: FailureRule[] = [
  [/(user|recipient|mailbox) unknown|unknown (user|recipient)|no such user/i, 'addressFailure'],
  [/too (large|big)|message size|size limit/i, 'messageTooLarge'],
  [/sending quota|(sending|rate|hourly|daily) ?limit/i, 'policyRefusal'],
  [/too many (messages|emails)|per (hour|day)/i, 'policyRefusal'],
  [/quota|mailbox (is )?full|insufficient (system )?storage|(^|; ?)552\b/i, 'mailboxFull'],
  [
    /\bsender\b|\brelay(ing)?\b|authenticat|\b(auth|starttls)\b|\b(spf|dkim|dmarc)\b/i,
    'senderRefusal',
  ],
  [/spam|policy|blocked|(black|block) ?list|reputation/i, 'policyRefusal'],
];

const STATUS_CODE_PATTERN = /(?<![\d.])[245]\.\d{1,3}\.\d{1,3}(?!\.?\d)/;

/** Returns the first RFC 3463 status code in `text`, or an empty string. */
export function findStatusCode(text: string): string {
  return STATUS_CODE_PATTERN.exec(text)?.[0] ?? '';
}

function applyRules(rules: FailureRule[], text: string): DeliveryFailure | undefined {
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}

/** Classifies a final delivery failure. An unrecognised one counts as a failure of the address. */
export function classifyFailure(statusCode: string, diagnostic: string): DeliveryFailure {
  // An address such as policy@example.com must not match a diagnostic rule.
  const diagnosticWithoutAddresses = diagnostic
    .split(/\s+/)
    .filter(word => !word.includes('@'))
    .join(' ');
  return (
    applyRules(SENDER_RULES, diagnosticWithoutAddresses) ??
    applyRules(STATUS_CODE_RULES, statusCode) ??
    applyRules(STATUS_CODE_RULES, findStatusCode(diagnosticWithoutAddresses)) ??
    applyRules(DIAGNOSTIC_RULES, diagnosticWithoutAddresses) ??
    'addressFailure'
  );
}
