export {sendShareEmail} from './sendShareEmail';
export {smtpBounce} from './smtpBounce';
