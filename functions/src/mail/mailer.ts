import {randomUUID} from 'node:crypto';
import {collapseToSingleLine, isValidEmailAddress} from '@pitchfolio/domain';
import * as logger from 'firebase-functions/logger';
import {
  createTransport,
  type NodemailerError,
  type SendMailOptions,
  type SMTPPoolOptions,
} from 'nodemailer';
import {isLoopbackHost} from '../common/loopback';
import {BOUNCE_TOKEN_HEADER} from './bounceToken';
import {classifySmtpError, type SendOutcome} from './sendOutcome';
import {getSmtpSettings, type SmtpSettings} from './settings';

/** The longest that one `sendMail` call takes. */
const SMTP_TIMEOUT_MS = 20_000;
const SMTP_CONNECT_TIMEOUT_MS = 8_000;
const IMPLICIT_TLS_PORT = 465;

export interface OutgoingMail {
  to: string;
  fromName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments?: {filename: string; contentType: string; content: string}[];
  /** From `createBounceToken`. Without one, a later bounce of this message is ignored. */
  bounceToken?: string;
}

export interface Mailer {
  /** Makes one attempt, and never rejects. Up to five calls run concurrently. */
  sendMail(mail: OutgoingMail): Promise<SendOutcome>;
  close(): void;
}

export function buildTransportOptions(settings: SmtpSettings): SMTPPoolOptions & {pool: true} {
  return {
    host: settings.host,
    port: settings.port,
    auth: settings.auth,
    secure: settings.port === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopbackHost(settings.host),
    ignoreTLS: isLoopbackHost(settings.host),
    dnsTimeout: SMTP_CONNECT_TIMEOUT_MS,
    connectionTimeout: SMTP_CONNECT_TIMEOUT_MS,
    greetingTimeout: SMTP_CONNECT_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
    pool: true,
    // By default the pool resends a message whose connection closed, which can deliver it twice.
    maxRequeues: 0,
  };
}

function buildMessage(mail: OutgoingMail, fromAddress: string): SendMailOptions {
  const name = collapseToSingleLine(mail.fromName);
  return {
    from: {name, address: fromAddress},
    to: {name: '', address: mail.to},
    replyTo: mail.replyTo ? {name, address: mail.replyTo} : undefined,
    subject: collapseToSingleLine(mail.subject),
    text: mail.text,
    html: mail.html,
    attachments: mail.attachments,
    headers: mail.bounceToken ? {[BOUNCE_TOKEN_HEADER]: mail.bounceToken} : undefined,
  };
}

/** Creates a mailer that reuses its SMTP connections until it is closed. */
export function createMailer(settings: SmtpSettings = getSmtpSettings()): Mailer {
  const transporter = createTransport(buildTransportOptions(settings));
  const [, fromDomain] = settings.fromAddress.split('@');

  // Nodemailer reports the same error for a connection lost before and after the message. It
  // reads the message stream only once DATA is accepted, so the stream's end separates the two.
  const transmittedMessageIds = new Set<string | undefined>();
  transporter.use('stream', ({data, message}, done) => {
    message.processFunc(stream =>
      stream.once('end', () => transmittedMessageIds.add(data.messageId)),
    );
    done();
  });

  return {
    async sendMail(mail) {
      if (!isValidEmailAddress(mail.to)) {
        return 'invalidAddress';
      }
      const messageId = `<${mail.bounceToken ?? randomUUID()}@${fromDomain}>`;
      try {
        await transporter.sendMail({
          ...buildMessage(mail, settings.fromAddress),
          messageId,
          signal: AbortSignal.timeout(SMTP_TIMEOUT_MS),
        });
        return 'accepted';
      } catch (error) {
        const smtpError = error as NodemailerError;
        const outcome = classifySmtpError(smtpError, transmittedMessageIds.has(messageId));
        // The error's message and response can contain the recipient's address.
        const {code, command, responseCode} = smtpError;
        logger.info('SMTP attempt failed', {outcome, code, command, responseCode});
        return outcome;
      } finally {
        transmittedMessageIds.delete(messageId);
      }
    },
    close: () => transporter.close(),
  };
}

/** Sends one message over a connection of its own. */
export async function sendMail(mail: OutgoingMail): Promise<SendOutcome> {
  const mailer = createMailer();
  const outcome = await mailer.sendMail(mail);
  mailer.close();
  return outcome;
}
