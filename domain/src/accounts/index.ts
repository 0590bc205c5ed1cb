export * from './buildVcard';
export * from './profile';
export * from './refusals';
export * from './signIn';
export * from './vcardRun';
