import {once} from 'node:events';
import type {Socket} from 'node:net';
import {text} from 'node:stream/consumers';
import PostalMime, {type Address} from 'postal-mime';
import {SMTPServer, type SMTPServerSession} from 'smtp-server';
import {NOT_FOUND_RESPONSE, type RunningServer, startJsonServer} from './jsonServer';

/**
 * The server's behaviour for one delivery attempt. `dropAfterMessage` stores the message and
 * closes the connection without acknowledging it.
 */
export type ScriptedSmtpReply =
  | {action: 'refuseRecipient' | 'refuseMessage'; code: number; text: string}
  | {action: 'dropBeforeMessage' | 'dropAfterMessage'};

interface SmtpScript {
  recipient: string;
  replies: ScriptedSmtpReply[];
}

export interface ReceivedMessage {
  connectionId: string;
  envelopeFrom: string;
  envelopeTo: string[];
  from: Address | undefined;
  to: Address[];
  replyTo: Address[];
  subject: string;
  text: string;
  html: string;
  /** Keyed by lower-case header name. */
  headers: Record<string, string>;
  attachments: {filename: string | null; mimeType: string; text: string}[];
  raw: string;
}

async function parseMessage(raw: string, session: SMTPServerSession): Promise<ReceivedMessage> {
  const {mailFrom, rcptTo} = session.envelope;
  const email = await PostalMime.parse(raw, {attachmentEncoding: 'utf8'});
  return {
    connectionId: session.id,
    envelopeFrom: mailFrom ? mailFrom.address : '',
    envelopeTo: rcptTo.map(recipient => recipient.address.toLowerCase()),
    from: email.from,
    to: email.to ?? [],
    replyTo: email.replyTo ?? [],
    subject: email.subject ?? '',
    text: email.text ?? '',
    html: email.html ?? '',
    headers: Object.fromEntries(email.headers.map(header => [header.key, header.value])),
    attachments: email.attachments.map(({filename, mimeType, content}) => ({
      filename,
      mimeType,
      text: String(content),
    })),
    raw,
  };
}

function buildSmtpError(reply: {code: number; text: string}): Error {
  return Object.assign(new Error(reply.text), {responseCode: reply.code});
}

/**
 * Starts an SMTP listener with an HTTP control API. Messages and scripted replies are keyed by
 * recipient, so tests in parallel processes can share one server.
 */
export async function startTestMailServer(ports: {
  smtpPort: number;
  controlPort: number;
}): Promise<RunningServer> {
  const messagesByRecipient = new Map<string, ReceivedMessage[]>();
  const repliesByRecipient = new Map<string, ScriptedSmtpReply[]>();
  const attemptCountsByRecipient = new Map<string, number>();
  const repliesBySession = new WeakMap<SMTPServerSession, ScriptedSmtpReply | undefined>();
  const socketsByRemotePort = new Map<number | undefined, Socket>();

  function dropConnection(session: SMTPServerSession): void {
    socketsByRemotePort.get(session.remotePort)?.destroy();
  }

  function storeMessage(message: ReceivedMessage): void {
    for (const recipient of message.envelopeTo) {
      messagesByRecipient.set(recipient, [...(messagesByRecipient.get(recipient) ?? []), message]);
    }
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({username}, _session, callback) => callback(null, {user: username}),
    onRcptTo({address}, session, callback) {
      const recipient = address.toLowerCase();
      attemptCountsByRecipient.set(recipient, (attemptCountsByRecipient.get(recipient) ?? 0) + 1);
      const reply = repliesByRecipient.get(recipient)?.shift();
      repliesBySession.set(session, reply);
      if (reply?.action === 'dropBeforeMessage') {
        dropConnection(session);
      } else {
        callback(reply?.action === 'refuseRecipient' ? buildSmtpError(reply) : null);
      }
    },
    onData(stream, session, callback) {
      const reply = repliesBySession.get(session);
      text(stream)
        .then(async raw => {
          if (reply?.action === 'refuseMessage') {
            throw buildSmtpError(reply);
          }
          storeMessage(await parseMessage(raw, session));
          return reply?.action === 'dropAfterMessage' ? dropConnection(session) : callback();
        })
        .catch(callback);
    },
  });
  smtpServer.server.on('connection', socket => {
    const {remotePort} = socket;
    socket.setNoDelay(true);
    socketsByRemotePort.set(remotePort, socket);
    socket.on('close', () => socketsByRemotePort.delete(remotePort));
  });
  smtpServer.on('error', (error: NodeJS.ErrnoException) => {
    // A client that disconnects mid-transaction is expected.
    if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') {
      console.error('Test SMTP server error', error);
    }
  });
  await once(smtpServer.listen(ports.smtpPort, '127.0.0.1'), 'listening');

  const controlServer = await startJsonServer(ports.controlPort, ({route, query, body}) => {
    const recipient = query.get('recipient')?.toLowerCase() ?? '';
    switch (route) {
      case 'GET /messages':
        return {status: 200, body: messagesByRecipient.get(recipient) ?? []};
      case 'GET /attempts':
        return {status: 200, body: attemptCountsByRecipient.get(recipient) ?? 0};
      case 'POST /replies': {
        const script = body as SmtpScript;
        repliesByRecipient.set(script.recipient.toLowerCase(), script.replies);
        return {status: 200, body: {}};
      }
      default:
        return NOT_FOUND_RESPONSE;
    }
  });

  return {
    async close() {
      await controlServer.close();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
