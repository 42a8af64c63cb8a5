import { parseExportFile } from './exportFile/parseExportFile';
import type { ImportSource, TextFile } from './importSource';
import type { EntryReader } from './readItem';
import { parseByteStashFile } from './sources/byteStash';
import { parseGistFile } from './sources/gist';
import { createMassCodeParser } from './sources/massCode';
import { parsePetFile } from './sources/pet';
import { parseRaycastFile } from './sources/raycast';
import { parseSnippetsLabFile } from './sources/snippetsLab';
import { parseSourceFile } from './sources/sourceFile';
import { parseVsCodeFile } from './sources/vsCode';

/** Throws `FileRefusedError` when the file as a whole is not of the source's format. */
type FileParser = (file: TextFile) => EntryReader[];

const PARSERS_BY_SOURCE: Record<Exclude<ImportSource, 'masscode'>, FileParser> = {
  snipwell: file => parseExportFile(file.text).entryReaders,
  vscode: parseVsCodeFile,
  snippetslab: parseSnippetsLabFile,
  bytestash: parseByteStashFile,
  raycast: parseRaycastFile,
  pet: parsePetFile,
  gist: parseGistFile,
  files: parseSourceFile,
};

/** Returns the parser for each of `pickedFiles`. Only in a massCode vault does one file depend on another. */
export function createFileParser(source: ImportSource, pickedFiles: TextFile[]): FileParser {
  return source === 'masscode' ? createMassCodeParser(pickedFiles) : PARSERS_BY_SOURCE[source];
}
