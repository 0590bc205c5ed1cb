import freeMailDomains from 'email-providers/common.json';
import {isValidEmailAddress, normalizeEmailAddress} from '../contacts/emailAddress';
import type {ContactDraft, ContactEmail, EmailScore} from '../model';

const INITIAL_SCORE = 50;
const MAX_SCORE = 100;
const FREE_MAIL_PENALTY = 10;
const SCORE_PER_SEND = 10;

const FREE_MAIL_DOMAINS = new Set(freeMailDomains);

type DeliveryRecord = Pick<EmailScore, 'sendCount' | 'bounced'>;

/** Keyed by the result of normalizeEmailAddress. */
export type EmailScoresByAddress = ReadonlyMap<string, DeliveryRecord>;

export interface RankedEmail extends ContactEmail {
  score: number;
  bounced: boolean;
  isValid: boolean;
  isBest: boolean;
}

function calculateScore(address: string, isBusiness: boolean, record: DeliveryRecord): number {
  const isFreeMail = FREE_MAIL_DOMAINS.has(address.slice(address.lastIndexOf('@') + 1));
  const penalty = isBusiness && isFreeMail ? FREE_MAIL_PENALTY : 0;
  const baseScore = record.bounced ? 0 : INITIAL_SCORE - penalty;
  return Math.min(MAX_SCORE, baseScore + record.sendCount * SCORE_PER_SEND);
}

function isUsable(email: Pick<RankedEmail, 'isValid' | 'bounced'>): boolean {
  return email.isValid && !email.bounced;
}

/** Scores the contact's addresses and sorts them best first. Ties keep the contact's order. */
export function rankEmails(
  contact: Pick<ContactDraft, 'org' | 'emails'>,
  scores: EmailScoresByAddress,
): RankedEmail[] {
  const isBusiness = Boolean(contact.org?.trim());
  const emails = contact.emails.map(({label, address}): RankedEmail => {
    const normalizedAddress = normalizeEmailAddress(address);
    const record = scores.get(normalizedAddress) ?? {sendCount: 0, bounced: false};
    const isValid = isValidEmailAddress(normalizedAddress);
    const score = isValid ? calculateScore(normalizedAddress, isBusiness, record) : 0;
    return {label, address, score, bounced: record.bounced, isValid, isBest: false};
  });
  const rankedEmails = [...emails].sort(
    (first, second) =>
      Number(isUsable(second)) - Number(isUsable(first)) ||
      second.score - first.score ||
      emails.indexOf(first) - emails.indexOf(second),
  );
  if (rankedEmails.length > 0) {
    rankedEmails[0].isBest = isUsable(rankedEmails[0]);
  }
  return rankedEmails;
}
