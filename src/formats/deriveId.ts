import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { v5 as createNameBasedUuid } from 'uuid';

// Stored ids depend on this value: changing it would make every repeated import add duplicates.
const ID_NAMESPACE = '5f0c1d7e-8a43-4b6f-9d52-3e7a91c4b208';

/** Returns the same UUID for the same `parts`. */
export function deriveId(...parts: string[]): string {
  // uuid's own encoder throws on an unpaired surrogate.
  return createNameBasedUuid(utf8fromStringLoose(parts.join('\0')), ID_NAMESPACE);
}
