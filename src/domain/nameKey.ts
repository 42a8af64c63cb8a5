import { replaceLoneSurrogates } from './codePoints';

/** The case-insensitive identity of a collection or category name. */
export function getNameKey(name: string): string {
  return replaceLoneSurrogates(name).trim().toLowerCase().normalize('NFC').replace(/ς/g, 'σ');
}
