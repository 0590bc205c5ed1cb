import {ITEM_KIND_LABELS, type ItemKind} from '@pitchfolio/domain';

export const ITEM_KINDS = {
  pitch: {icon: 'presentation', label: ITEM_KIND_LABELS.pitch},
  video: {icon: 'play-circle-outline', label: ITEM_KIND_LABELS.video},
  datasheet: {icon: 'file-document-outline', label: ITEM_KIND_LABELS.datasheet},
  thankyou: {icon: 'heart-outline', label: ITEM_KIND_LABELS.thankyou},
  followup: {icon: 'calendar-clock-outline', label: ITEM_KIND_LABELS.followup},
  request: {icon: 'hand-pointing-right', label: ITEM_KIND_LABELS.request},
  other: {icon: 'message-text-outline', label: ITEM_KIND_LABELS.other},
} as const satisfies Record<ItemKind, {icon: string; label: string}>;
