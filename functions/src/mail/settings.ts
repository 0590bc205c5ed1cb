import {isValidEmailAddress} from '@pitchfolio/domain';
import {defineInt, defineSecret, defineString} from 'firebase-functions/params';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', {default: 587});
const smtpUser = defineString('SMTP_USER', {default: ''});
const smtpPassword = defineSecret('SMTP_PASSWORD');
const mailFromAddress = defineString('MAIL_FROM_ADDRESS');

/** The `secrets` option of every function that sends mail. */
export const MAIL_SECRETS = [smtpPassword];

export interface SmtpSettings {
  host: string;
  port: number;
  auth: {user: string; pass: string} | undefined;
  fromAddress: string;
}

export function getSmtpSettings(): SmtpSettings {
  const host = smtpHost.value();
  const user = smtpUser.value();
  const fromAddress = mailFromAddress.value();
  if (!host) {
    throw new Error('SMTP_HOST must be set');
  }
  if (!isValidEmailAddress(fromAddress)) {
    throw new Error(`MAIL_FROM_ADDRESS must be an email address, got "${fromAddress}"`);
  }
  const auth = user ? {user, pass: smtpPassword.value()} : undefined;
  return {host, port: smtpPort.value(), auth, fromAddress};
}
