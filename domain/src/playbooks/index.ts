export * from './industries';
export * from './itemKinds';
export * from './itemPositions';
export * from './mediaUrl';
export * from './playbookForms';
export * from './playbookSearch';
export * from './starters';
