export {assertConfirmedSender} from './confirmedSender';
export {createBounceToken, getEmailScoreReference, recordEmailScore} from './deliveryRecords';
export {escapeHtml} from './html';
export {createMailer, type Mailer, type OutgoingMail, sendMail, SMTP_TIMEOUT_MS} from './mailer';
export {buildSellerMail} from './sellerMail';
export type {SendOutcome} from './sendOutcome';
export {MAIL_SECRETS} from './settings';
