import {randomBytes, randomInt, scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import {
  type AccountRefusalReason,
  type EmailCredential,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LINK_LIFETIME_MINUTES,
} from '@pitchfolio/domain';
import {type DocumentReference, Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';
import {buildRefusal} from '../common/buildRefusal';
import {hashText} from '../common/hashText';

const MAX_GUESS_COUNT = 5;
const SECRET_BYTES = 32;

interface SignInChallenge {
  tokenHash: string;
  codeHash: string;
  guessCount: number;
  expiresAt: Timestamp;
}

export interface SignInSecrets {
  token: string;
  code: string;
}

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

// A code has few possible values, so its hash is slow and salted.
async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, SECRET_BYTES)).toString('hex');
}

export function getChallengeReference(email: string): DocumentReference {
  return firestore.collection('signInChallenges').doc(hashText(email));
}

/** Stores the hashes of a new token and code for `email`, replacing any earlier ones. */
export async function createSignInChallenge(email: string): Promise<SignInSecrets> {
  const token = randomBytes(SECRET_BYTES).toString('base64url');
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const tokenHash = hashText(token);
  const challenge: SignInChallenge = {
    tokenHash,
    codeHash: await hashCode(code, tokenHash),
    guessCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + SIGN_IN_LINK_LIFETIME_MINUTES * 60_000),
  };
  await getChallengeReference(email).set(challenge);
  return {token, code};
}

// Wrong guesses disable only the code, so another caller's guesses cannot block the link.
async function findRefusalReason(
  challenge: SignInChallenge | undefined,
  credential: EmailCredential,
): Promise<AccountRefusalReason | null> {
  const isActive = challenge !== undefined && challenge.expiresAt.toMillis() > Date.now();
  if ('token' in credential) {
    return isActive && hashText(credential.token) === challenge.tokenHash ? null : 'linkExpired';
  }
  if (!isActive) {
    return 'codeExpired';
  }
  if (challenge.guessCount >= MAX_GUESS_COUNT) {
    return 'tooManyGuesses';
  }
  const codeHash = await hashCode(credential.code, challenge.tokenHash);
  return codeHash === challenge.codeHash ? null : 'wrongCode';
}

/** Consumes the challenge that `credential` answers, or throws a refusal. */
export async function redeemSignInChallenge(credential: EmailCredential): Promise<void> {
  const reference = getChallengeReference(credential.email);
  // The refusal is thrown after the commit, so that a wrong guess is counted.
  const refusalReason = await firestore.runTransaction(async transaction => {
    const challenge = (await transaction.get(reference)).data() as SignInChallenge | undefined;
    const reason = await findRefusalReason(challenge, credential);
    if (reason === null) {
      transaction.delete(reference);
    } else if (challenge && reason === 'wrongCode') {
      transaction.update(reference, {guessCount: challenge.guessCount + 1});
    }
    return reason;
  });
  if (refusalReason) {
    throw buildRefusal(refusalReason, `The email credential was refused: ${refusalReason}`);
  }
}
