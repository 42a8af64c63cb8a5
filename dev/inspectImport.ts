import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { openRepository } from '../src/data/openRepository';
import type { Repository } from '../src/data/repository';
import { EMPTY_SEARCH_FILTERS } from '../src/domain/search';
import type { ImportServices } from '../src/features/backup/operations/fileServices';
import { formatNotice, formatRefusal } from '../src/features/backup/operations/formatImportProblems';
import { applyImport, planImport } from '../src/features/backup/operations/importLibrary';
import { writeLibraryFile } from '../src/features/backup/operations/writeLibraryFile';
import { FileRefusedError } from '../src/formats/fileProblem';
import { EXTERNAL_SOURCES, type ImportSource } from '../src/formats/importSource';
import { isVaultStateFileName } from '../src/formats/sources/massCode';
import { en as messages } from '../src/i18n/en';
import type { PickedDocument } from '../src/platform/services';
import { openMemoryDatabase } from './database/openMemoryDatabase';
import { createMemoryFileSystem } from './services/createMemoryFileSystem';

const FIXED_TIME = Date.UTC(2025, 0, 1);
const SEARCH_PAGE_SIZE = 50;
const SOURCES: ImportSource[] = ['snipwell', ...EXTERNAL_SOURCES];
const USAGE = `Usage: npm run -s inspect-import -- FILE... [--source ${SOURCES.join('|')}] [--query TEXT]...`;

interface CommandLine {
  filePaths: string[];
  source: ImportSource;
  queries: string[];
}

/** Returns null when the arguments do not match `USAGE`. */
function parseCommandLine(): CommandLine | null {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { source: { type: 'string', default: 'snipwell' }, query: { type: 'string', multiple: true } },
    });
    const source = SOURCES.find(key => key === values.source);
    // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
    const filePaths = positionals.map(filePath => resolve(process.env.INIT_CWD ?? '', filePath));
    return source && filePaths.length > 0 ? { filePaths, source, queries: values.query ?? [] } : null;
  } catch {
    return null;
  }
}

function toPickedDocument(filePath: string): PickedDocument {
  const byteCount = statSync(filePath, { throwIfNoEntry: false })?.size ?? null;
  return { uri: filePath, name: basename(filePath), byteCount };
}

async function importFiles(services: ImportServices, source: ImportSource, filePaths: string[]): Promise<object> {
  const plan = await planImport(services, source, filePaths.map(toPickedDocument));
  const { addedCount, updatedCount, skippedCount, notices } = await applyImport(services, plan);
  const failures = notices.filter(notice => notice.status === 'failed').map(notice => formatNotice(notice, messages));
  return { addedCount, updatedCount, skippedCount, failures };
}

async function runSearch(repository: Repository, query: string): Promise<object> {
  const startedAt = performance.now();
  const request = { query, filters: EMPTY_SEARCH_FILTERS, offset: 0, limit: SEARCH_PAGE_SIZE };
  const { results, totalCount } = await repository.search.searchSnippets(request);
  const durationMs = Number((performance.now() - startedAt).toFixed(1));
  return { query, totalCount, titles: results.map(result => result.snippet.title), durationMs };
}

async function inspectImport({ filePaths, source, queries }: CommandLine): Promise<object> {
  const repository = await openRepository(await openMemoryDatabase());
  const fileSystem = createMemoryFileSystem();
  const services: ImportServices = {
    repository,
    fileSystem,
    documentPicker: { copyToCache: async ({ uri, name }) => fileSystem.addFile(name, readFileSync(uri)) },
  };

  // The Markdown files of a massCode vault need its state file, for the names of their folders and tags.
  const statePaths =
    source === 'masscode' ? filePaths.filter(filePath => isVaultStateFileName(basename(filePath))) : [];
  const results = [];
  for (const filePath of filePaths) {
    const pickedPaths = filePath.endsWith('.md') ? [filePath, ...statePaths] : [filePath];
    results.push(await importFiles(services, source, pickedPaths));
  }
  const searches = [];
  for (const query of queries) {
    searches.push(await runSearch(repository, query));
  }
  const { path } = await writeLibraryFile(services, { kind: 'export', snippetIds: null });
  return { results, library: JSON.parse(new TextDecoder().decode(fileSystem.getFileBytes(path))), searches };
}

async function runCommand(): Promise<number> {
  const commandLine = parseCommandLine();
  if (!commandLine) {
    console.error(USAGE);
    return 2;
  }
  try {
    console.log(JSON.stringify(await inspectImport(commandLine), null, 2));
    return 0;
  } catch (error) {
    if (!(error instanceof FileRefusedError)) {
      throw error;
    }
    const { title, cause } = formatRefusal(error.problem, messages);
    console.error(`${title}\n${cause}`);
    return 1;
  }
}

// A fixed clock makes the output of two runs comparable.
Date.now = () => FIXED_TIME;

runCommand().then(exitCode => {
  process.exitCode = exitCode;
});
