import { load, YAMLException } from 'js-yaml';
import { createShapeError, createSyntaxError } from '../fileProblem';
import { type Fields, getText, isObject } from '../parseFields';
import type { Fragment } from './externalSnippet';

const FRONT_MATTER_DELIMITER = '---';
const HEADING_PREFIX = '## Fragment:';
const FENCE = /^`{3,}/;

/** Line indexes of one `## Fragment:` heading and the fenced block that follows it. */
interface Section {
  headingIndex: number;
  fence: string;
  openingIndex: number;
  /** The line count when the block is not closed. */
  closingIndex: number;
}

interface VaultBody {
  fragments: Fragment[];
  /** The text outside the sections, which a user added in an editor. */
  note: string;
}

function parseYaml(text: string): unknown {
  try {
    return load(text);
  } catch (error) {
    const lineIndex = error instanceof YAMLException ? error.mark?.line : undefined;
    throw createSyntaxError('YAML', (lineIndex ?? 0) + 1);
  }
}

/** Returns null unless the line is a heading and the next non-blank line opens a fenced block. */
function openSection(lines: string[], headingIndex: number): Section | null {
  if (!lines[headingIndex].startsWith(HEADING_PREFIX)) {
    return null;
  }
  let openingIndex = headingIndex + 1;
  while (lines[openingIndex]?.trim() === '') {
    openingIndex += 1;
  }
  const fence = FENCE.exec(lines[openingIndex] ?? '')?.[0];
  return fence ? { headingIndex, fence, openingIndex, closingIndex: lines.length } : null;
}

// Older files use three backticks even around code that has fences, so the last fence of a section closes it.
function findSections(lines: string[]): Section[] {
  const sections: Section[] = [];
  lines.forEach((line, index) => {
    const section: Section | undefined = sections[sections.length - 1];
    const nextSection = !section || index > section.closingIndex ? openSection(lines, index) : null;
    if (nextSection) {
      sections.push(nextSection);
    } else if (section && index > section.openingIndex && line.trim() === section.fence) {
      section.closingIndex = index;
    }
  });
  return sections;
}

function readSection(lines: string[], section: Section, metadata: unknown): Fragment {
  const openingLine = lines[section.openingIndex];
  const code = lines.slice(section.openingIndex + 1, section.closingIndex).join('\n');
  return {
    label: lines[section.headingIndex].slice(HEADING_PREFIX.length),
    // In a CRLF file, the last CR belongs to the line break before the closing fence.
    code: openingLine.endsWith('\r') ? code.replace(/\r$/, '') : code,
    language: getText(metadata, 'language') || openingLine.slice(section.fence.length),
  };
}

function readNote(lines: string[], sections: Section[]): string {
  const startIndexes = [0, ...sections.map(section => section.closingIndex + 1)];
  return startIndexes
    .map((startIndex, index) => lines.slice(startIndex, sections[index]?.headingIndex).join('\n').trim())
    .filter(text => text !== '')
    .join('\n\n');
}

function parseBody(lines: string[], contents: unknown[]): VaultBody {
  const sections = findSections(lines);
  if (sections.length === 0) {
    return { fragments: [{ code: lines.join('\n'), language: getText(contents[0], 'language') }], note: '' };
  }
  return {
    fragments: sections.map((section, index) => readSection(lines, section, contents[index])),
    note: readNote(lines, sections),
  };
}

export function hasFrontMatter(text: string): boolean {
  return text.startsWith(FRONT_MATTER_DELIMITER);
}

export function parseVaultMarkdown(text: string): VaultBody & { frontMatter: Fields } {
  const lines = text.split('\n');
  const endIndex = lines.findIndex((line, index) => index > 0 && line.trimEnd() === FRONT_MATTER_DELIMITER);
  if (!hasFrontMatter(text) || endIndex < 0) {
    throw createShapeError('masscode');
  }
  // The opening delimiter is also YAML's document marker, so error line numbers are those of the file.
  const frontMatter = parseYaml(`${lines.slice(0, endIndex).join('\n')}\n`);
  if (!isObject(frontMatter) || !('name' in frontMatter) || !Array.isArray(frontMatter.contents)) {
    throw createShapeError('masscode');
  }
  return { frontMatter, ...parseBody(lines.slice(endIndex + 1), frontMatter.contents) };
}
