import {SIGN_IN_LINK_LIFETIME_MINUTES, type SignInLinkRequest} from '@pitchfolio/domain';
import escapeHtml from 'escape-html';
import type {OutgoingMail} from '../mail';
import type {SignInSecrets} from './signInChallenges';

const TEXTS_BY_PURPOSE: Record<SignInLinkRequest['purpose'], {subject: string; action: string}> = {
  signIn: {subject: 'Sign in to Pitchfolio', action: 'Sign in'},
  confirmEmail: {subject: 'Confirm your email address for Pitchfolio', action: 'Confirm address'},
  resetPassword: {subject: 'Reset your Pitchfolio password', action: 'Choose a new password'},
};

const INSTRUCTION = 'Open this link on the phone that has Pitchfolio:';
const CODE_INSTRUCTION = 'Or type this code into the app:';
const FOOTNOTE =
  `The link and the code work once, within ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes. ` +
  'Never pass them on. If you did not ask for this email, you can ignore it.';

const BODY_STYLE = 'font-family:Roboto,Helvetica,Arial,sans-serif;font-size:15px;max-width:420px';
const BUTTON_STYLE =
  'display:inline-block;padding:14px 24px;border-radius:8px;background:#1E3A8A;color:#FFFFFF;text-decoration:none';

export function buildSignInMail(
  {email, purpose}: SignInLinkRequest,
  {token, code}: SignInSecrets,
  pageUrl: string,
): OutgoingMail {
  const {subject, action} = TEXTS_BY_PURPOSE[purpose];
  const link = `${pageUrl}#${new URLSearchParams({email, purpose, token})}`;
  return {
    to: email,
    fromName: 'Pitchfolio',
    subject,
    text: [subject, `${INSTRUCTION}\n${link}`, `${CODE_INSTRUCTION}\n${code}`, FOOTNOTE].join(
      '\n\n',
    ),
    html: [
      `<div style="${BODY_STYLE}">`,
      `<h1 style="font-size:20px;color:#1E3A8A">${subject}</h1>`,
      `<p>${INSTRUCTION}</p>`,
      `<p><a href="${escapeHtml(link)}" style="${BUTTON_STYLE}">${action}</a></p>`,
      `<p>${CODE_INSTRUCTION}</p>`,
      `<p style="margin:0;font-size:28px;font-weight:bold;letter-spacing:4px">${code}</p>`,
      `<p style="font-size:13px;color:#596377">${FOOTNOTE}</p>`,
      '</div>',
    ].join('\n'),
  };
}
