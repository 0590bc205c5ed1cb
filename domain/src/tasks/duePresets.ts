import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';

export const DUE_PRESETS = ['tomorrow', 'inThreeDays', 'nextWeek'] as const;

type DuePreset = (typeof DUE_PRESETS)[number];

const PRESET_DAY_COUNTS: Record<DuePreset, number> = {tomorrow: 1, inThreeDays: 3, nextWeek: 7};

const FIRST_DAYTIME_HOUR = 7;
const LAST_DAYTIME_HOUR = 19;
const DEFAULT_HOUR = 9;

/**
 * Returns the current local hour on the day of `preset`, or 09:00 when `now` is at night.
 * Calendar days are added, so a daylight-saving change does not shift the hour.
 */
export function getPresetDueAt(preset: DuePreset, now: number): number {
  const currentHour = new Date(now).getHours();
  const isDaytime = currentHour >= FIRST_DAYTIME_HOUR && currentHour <= LAST_DAYTIME_HOUR;
  return set(addDays(now, PRESET_DAY_COUNTS[preset]), {
    hours: isDaytime ? currentHour : DEFAULT_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).getTime();
}
