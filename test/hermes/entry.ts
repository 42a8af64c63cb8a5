import { utf8fromString } from '@exodus/bytes/utf8.js';
import { fillPlaceholders } from '../../src/domain/placeholders';
import { foldText } from '../../src/domain/searchText';
import { validateSnippet } from '../../src/domain/validation';
import { decodeFile } from '../../src/features/backup/operations/readDocumentText';
import { FileRefusedError } from '../../src/formats/fileProblem';
import { tokenizeLines } from '../../src/syntax';
import { getRefusal, readFiles } from '../formats/formatHelpers';
import { SAMPLE_FILES } from '../formats/sampleFiles';

/** The Hermes command line's output function. */
declare function print(text: string): void;

function decodeBytes(bytes: Uint8Array) {
  const fileSystem = {
    readBytes: async (_path: string, offset: number, byteCount: number) => bytes.slice(offset, offset + byteCount),
  };
  return decodeFile(fileSystem, 'file', bytes.length, () => {}).catch((error: FileRefusedError) => error.problem);
}

async function collectResults() {
  const snippet = { title: 'Title', code: 'code', description: '', tags: ['配置'] };
  const recordEntries = Object.entries(SAMPLE_FILES).map(([key, file]) => [key, readFiles(file.source, file)]);
  return {
    recordsBySample: Object.fromEntries(recordEntries),
    refusals: [
      getRefusal('snipwell', '{\n  "format" "snippet-library"\n}'),
      getRefusal('pet', '[[snippets]]\ncommand = ls'),
      getRefusal('masscode', '---\nname: a\nname: b\n---\n'),
    ],
    nestingProblem: getRefusal('vscode', `{"A": {"body": ${'['.repeat(1_000)}${']'.repeat(1_000)}}}`),
    decodedText: await decodeBytes(utf8fromString('\uFEFFGröße 大小 📏')),
    decodingProblem: await decodeBytes(Uint8Array.of(0x47, 0xf6, 0x65)),
    validationProblems: [validateSnippet(snippet), validateSnippet({ ...snippet, tags: ['a b'] })],
    foldedQuery: foldText('ПРОВЕРКА “E\u0301”'),
    tokens: tokenizeLines('return 42', 'python')[0].filter(token => token.type !== 'plain'),
    filledCode: fillPlaceholders('{{主机}}:{{port=80}}', new Map([['主机', '$&']])).text,
  };
}

collectResults().then(
  results => print(JSON.stringify(results)),
  error => print(JSON.stringify({ errorStack: error.stack })),
);
