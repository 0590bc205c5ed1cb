import {buildSignature, type User} from '@pitchfolio/domain';
import {convertTextToHtml} from './html';
import type {OutgoingMail} from './mailer';

const BODY_STYLE = 'font-family:Roboto,Helvetica,Arial,sans-serif;font-size:15px;line-height:1.5';
const SIGNATURE_STYLE =
  'color:#596377;font-size:13px;border-top:1px solid #DCE3F2;padding-top:12px';

/** Builds a signed message in the seller's name. Replies go to their confirmed address. */
export function buildSellerMail(
  seller: User,
  {to, subject, text}: Pick<OutgoingMail, 'to' | 'subject' | 'text'>,
): OutgoingMail {
  const signature = buildSignature(seller);
  return {
    to,
    fromName: seller.name || seller.email,
    replyTo: seller.email,
    subject,
    text: `${text}\n\n-- \n${signature}\n`,
    html: [
      `<div style="${BODY_STYLE}">`,
      `<p dir="auto">${convertTextToHtml(text)}</p>`,
      `<p style="${SIGNATURE_STYLE}">${convertTextToHtml(signature)}</p>`,
      '</div>',
    ].join('\n'),
  };
}
