export type * from './adapters';
export type * from './deviceContacts';
export type * from './files';
export type * from './notifications';
export type * from './sqlite';
export type * from './views';
