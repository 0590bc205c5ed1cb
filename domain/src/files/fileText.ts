import {InputError} from '../InputError';

export const UTF8_REMEDY =
  'Save or export it again as UTF-8. In Excel, use Save As and choose “CSV UTF-8”.';

/**
 * Returns `text` with LF line ends and without byte order marks. Throws an InputError when it was
 * decoded wrongly: invalid UTF-8 leaves U+FFFD, and UTF-16 or binary content leaves NUL.
 */
export function normalizeFileText(text: string): string {
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new InputError(
      `This file isn't saved as UTF-8 text, so some letters would be garbled. ${UTF8_REMEDY}`,
    );
  }
  // Some iPhone exports end their lines with CR CR LF.
  return text.replace(/\ufeff/g, '').replace(/\r\r?\n|\r/g, '\n');
}
