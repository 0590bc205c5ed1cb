import {timingSafeEqual} from 'node:crypto';
import {onRequest, type Request} from 'firebase-functions/https';
import {defineSecret} from 'firebase-functions/params';
import {z} from 'zod';
import {firestore} from '../common/admin';
import {hashText} from '../common/hashText';
import {type BounceReport, buildBounceRecipient, findBounceToken, parseBounceReport} from '../mail';
import {applyBounceReport} from './applyBounceReport';

const MAX_REPORT_BYTES = 1024 * 1024;

const bounceSecret = defineSecret('BOUNCE_SECRET');

const jsonReportSchema = z.object({
  /** The X-Pitchfolio-Token or Message-ID header of the message. */
  token: z.string(),
  address: z.string(),
  action: z.enum(['failed', 'delayed']).default('failed'),
  statusCode: z.string().regex(/^[45]\.\d{1,3}\.\d{1,3}$/, 'must be a status code such as 5.1.1'),
  diagnostic: z.string().default(''),
});

interface HttpResult {
  status: number;
  body: {isApplied: boolean} | {error: string};
}

function isAuthorized(request: Request): boolean {
  const secret = bounceSecret.value();
  // Hashing gives timingSafeEqual the equal lengths that it requires.
  const expectedHash = Buffer.from(hashText(`Bearer ${secret}`));
  const actualHash = Buffer.from(hashText(request.headers.authorization ?? ''));
  return secret !== '' && timingSafeEqual(expectedHash, actualHash);
}

async function readReport(request: Request): Promise<BounceReport> {
  if (!request.is('application/json')) {
    return parseBounceReport(request.rawBody);
  }
  const {token, ...fields} = jsonReportSchema.parse(request.body);
  return {token: findBounceToken(token), recipients: [buildBounceRecipient(fields)]};
}

async function handleSmtpBounce(request: Request): Promise<HttpResult> {
  if (request.method !== 'POST') {
    return {status: 405, body: {error: `The method must be POST, got ${request.method}`}};
  }
  if (!isAuthorized(request)) {
    return {status: 401, body: {error: 'Authorization must be "Bearer <BOUNCE_SECRET>"'}};
  }
  if (!request.rawBody?.length) {
    return {status: 400, body: {error: 'The body must be an RFC 3464 report or a JSON object'}};
  }
  if (request.rawBody.length > MAX_REPORT_BYTES) {
    return {status: 413, body: {error: `The body must be at most ${MAX_REPORT_BYTES} bytes`}};
  }

  let report: BounceReport;
  try {
    report = await readReport(request);
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return {status: 400, body: {error: message}};
  }
  const isApplied = await firestore.runTransaction(transaction =>
    applyBounceReport(transaction, report),
  );
  return {status: 200, body: {isApplied}};
}

export const smtpBounce = onRequest({secrets: [bounceSecret]}, async (request, response) => {
  const {status, body} = await handleSmtpBounce(request);
  response.status(status).json(body);
});
