import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import * as z from 'zod';

export const PIN_LENGTH = 4;
export const PIN_TRIES = 5;
/** Few, because Hermes interprets them while someone waits. Each PIN keeps its own number, so this can rise. */
const ROUNDS = 4096;

export const pinSchema = z.object({
  salt: z.string(),
  rounds: z.number(),
  hash: z.string(),
  triesLeft: z.number(),
});
export type StoredPin = z.infer<typeof pinSchema>;

export async function hashPin(
  pin: string,
  {salt, rounds}: Pick<StoredPin, 'salt' | 'rounds'>,
): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, {c: rounds}));
}

export async function toStoredPin(
  pin: string,
  salt: string,
): Promise<StoredPin> {
  const recipe = {salt, rounds: ROUNDS};
  return {...recipe, hash: await hashPin(pin, recipe), triesLeft: PIN_TRIES};
}

/** One digit throughout, or a run: what a workmate would try first. */
export function isObvious(pin: string): boolean {
  return new Set(pin).size === 1 || '01234567890 09876543210'.includes(pin);
}
