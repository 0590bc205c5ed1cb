export * from './contactName';
export * from './emailAddress';
export * from './phoneNumber';
