export const SYNC_STRINGS = {
  editOfDeletedItem: 'Something you changed had been deleted on another phone.',
};
