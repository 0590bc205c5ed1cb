import {collapseToSingleLine, renderTemplate} from '@pitchfolio/domain';
import {PLACEHOLDER_VALUES} from './placeholderValues';

const GREETING_LINE_PATTERN = /^.{1,40},[ ]*\n(?=\s*\S)/;

/** Returns `body` on one line, without its link or a greeting line, which all items have alike. */
export function buildItemExcerpt(body: string): string {
  const {text} = renderTemplate(body, {...PLACEHOLDER_VALUES, mediaUrl: null});
  return collapseToSingleLine(text.replace(GREETING_LINE_PATTERN, ''));
}
