import { MAX_CODE_LENGTH } from '../domain/validation';
import type { ImportSource } from './importSource';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTES_PER_CODE_POINT = 4;

export const MAX_FILE_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;

/** A source file is one snippet, so a larger one cannot be within the limit on code. */
export function getMaxByteCount(source: ImportSource): number {
  return source === 'files' ? MAX_CODE_LENGTH * MAX_BYTES_PER_CODE_POINT : MAX_FILE_BYTE_COUNT;
}

/** Rounds up to one decimal, so that a size over a limit never reads as equal to it. */
export function toMegabytes(byteCount: number): number {
  return Math.ceil((byteCount * 10) / BYTES_PER_MEGABYTE) / 10;
}
