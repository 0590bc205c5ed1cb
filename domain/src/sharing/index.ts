export * from './composeMessage';
export * from './links';
export * from './measureSms';
export * from './mergeFields';
export * from './rankEmails';
export * from './renderTemplate';
export * from './requests';
