export * from './industries';
export * from './itemKinds';
export * from './mediaUrl';
export * from './playbookForms';
