export {findBounceToken} from './bounceToken';
export {assertConfirmedSender} from './confirmedSender';
export {
  createBounceToken,
  findUnreportedBounceTarget,
  getEmailScoreReference,
  listBounceTargets,
  markBounceReported,
  recordEmailScore,
} from './deliveryRecords';
export {createMailer, type Mailer, type OutgoingMail, sendMail} from './mailer';
export {type BounceReport, buildBounceRecipient, parseBounceReport} from './parseBounceReport';
export {buildSellerMail} from './sellerMail';
export type {SendOutcome} from './sendOutcome';
export {MAIL_SECRETS} from './settings';
