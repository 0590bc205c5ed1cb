export * from './contactChanges';
export * from './contactForm';
export * from './contactName';
export * from './detailLabels';
export * from './emailAddress';
export * from './phoneNumber';
export * from './preferredPhone';
export * from './searchText';
