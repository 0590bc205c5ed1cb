import {MAX_SUMMARY_LENGTH, truncateText} from '@pitchfolio/domain';

/** Returns the start of `body` on one line, for the note's history item. */
export function buildNoteSummary(body: string): string {
  return truncateText(body.replace(/\s+/g, ' '), MAX_SUMMARY_LENGTH);
}
