export * from './company';
export * from './inviteCode';
export * from './members';
export * from './requests';
