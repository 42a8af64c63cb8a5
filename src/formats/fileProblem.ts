import type { NoParams, Problem } from '../domain/problem';
import type { ImportSource } from './importSource';

type Syntax = 'JSON' | 'TOML' | 'YAML';

interface SizeParams {
  byteCount: number;
  maxByteCount: number;
}

/** Every source but plain source files, which have no required shape. */
export type StructuredSource = Exclude<ImportSource, 'files'>;

export interface FileParamsByCode {
  unreadable: NoParams;
  fileEmpty: NoParams;
  fileTooLarge: SizeParams;
  notUtf8: NoParams;
  truncated: NoParams;
  syntaxError: { syntax: Syntax; lineNumber: number };
  unexpectedShape: { source: StructuredSource };
  invalidSection: { field: string };
  newerVersion: NoParams;
  exportTooLarge: SizeParams;
}

/** The cause for which a whole file is refused. */
export type FileProblem = Problem<FileParamsByCode>;

export class FileRefusedError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`File refused with code ${problem.code} and params ${JSON.stringify(problem.params)}`);
  }
}

export function createShapeError(source: StructuredSource): FileRefusedError {
  return new FileRefusedError({ code: 'unexpectedShape', params: { source } });
}

export function createSyntaxError(syntax: Syntax, lineNumber: number): FileRefusedError {
  return new FileRefusedError({ code: 'syntaxError', params: { syntax, lineNumber } });
}
