export * from './company';
export * from './inviteCode';
export * from './requests';
