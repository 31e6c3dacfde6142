import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const HASH_BYTE_COUNT = 8;

/** The salted hash that stands for a notification's title or key in storage. */
export function hashText(salt: string, text: string): string {
  return bytesToHex(sha256(utf8ToBytes(salt + text)).subarray(0, HASH_BYTE_COUNT));
}
