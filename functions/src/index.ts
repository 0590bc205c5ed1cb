export * from './accounts';
export * from './ai';
export * from './company';
export * from './sharing';
export * from './vcard';
