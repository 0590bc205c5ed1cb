import {z} from 'zod';

export const INVITE_CODE_LENGTH = 8;

/** Excludes 0, O, 1, I and L, which are misread for each other. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Accepts a code in any letter case, with spaces or hyphens, and returns its stored form. */
export const inviteCodeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `Enter the ${INVITE_CODE_LENGTH} letters and numbers of your invite code.`,
  );

/** Splits a stored code into two groups for display. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
