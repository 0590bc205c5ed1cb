export * from './systemLists';
