import type {ItemKind} from '../model';

/** Shown on screens, and written to the `kind` column of a playbook file. */
export const ITEM_KIND_LABELS: Record<ItemKind, string> = {
  pitch: 'Pitch deck',
  video: 'Demo video',
  datasheet: 'Datasheet',
  thankyou: 'Thank-you note',
  followup: 'Follow-up',
  request: 'Request for action',
  other: 'Other',
};

/** True for the kinds whose message refers to a link, and so cannot be shared without one. */
export function isMediaRequired(kind: ItemKind): boolean {
  return kind === 'pitch' || kind === 'video' || kind === 'datasheet';
}
