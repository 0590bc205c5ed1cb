import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';

const HASH_BYTE_COUNT = 16;

/** Returns a digest that recognises `text` without storing it. */
export function hashText(text: string): string {
  return bytesToHex(sha256(text).subarray(0, HASH_BYTE_COUNT));
}
