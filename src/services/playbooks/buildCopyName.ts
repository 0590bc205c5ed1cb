import {MAX_NAME_LENGTH, truncateText} from '@pitchfolio/domain';

const COPY_SUFFIX = ' (copy)';

export function buildCopyName(name: string): string {
  return truncateText(name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
}
