export const SYSTEM_LIST_IDS = [
  'recent',
  'pendingActions',
  'pendingFollowUps',
  'goingCold',
  'neverContacted',
  'needsFixing',
  'company',
] as const;

export type SystemListId = (typeof SYSTEM_LIST_IDS)[number];

/** A contact is recent for this long after any activity, and going cold after this long without contact. */
export const ACTIVITY_PERIOD_DAYS = 30;

export function isSystemListId(listId: string): listId is SystemListId {
  return SYSTEM_LIST_IDS.includes(listId as SystemListId);
}
