import { parse, YAMLError } from 'yaml';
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
  closingIndex: number | null;
}

function parseYaml(text: string): unknown {
  try {
    return parse(text, { logLevel: 'error', prettyErrors: false });
  } catch (error) {
    throw createSyntaxError('YAML', text, error instanceof YAMLError ? error.pos[0] : 0);
  }
}

// Older files use three backticks even around code that has fences, so the last fence of a section closes it.
function findSections(lines: string[], declaredCount: number): Section[] {
  const sections: Section[] = [];
  lines.forEach((line, index) => {
    const section: Section | undefined = sections[sections.length - 1];
    const canOpenSection = !section || (section.closingIndex !== null && sections.length !== declaredCount);
    const fence = line.startsWith(HEADING_PREFIX) ? FENCE.exec(lines[index + 1] ?? '')?.[0] : undefined;
    if (fence && canOpenSection) {
      sections.push({ headingIndex: index, fence, closingIndex: null });
    } else if (section && index > section.headingIndex + 1 && line.trim() === section.fence) {
      section.closingIndex = index;
    }
  });
  return sections;
}

function readSection(lines: string[], { headingIndex, fence, closingIndex }: Section, metadata: unknown): Fragment {
  const fenceLine = lines[headingIndex + 1];
  const code = lines.slice(headingIndex + 2, closingIndex ?? lines.length).join('\n');
  return {
    label: lines[headingIndex].slice(HEADING_PREFIX.length),
    // In a CRLF file, the last CR belongs to the line break before the closing fence.
    code: fenceLine.endsWith('\r') ? code.replace(/\r$/, '') : code,
    language: getText(metadata, 'language') || fenceLine.slice(fence.length),
  };
}

function splitFragments(lines: string[], contents: unknown[]): Fragment[] {
  const sections = findSections(lines, contents.length);
  return sections.length === 0
    ? [{ code: lines.join('\n'), language: getText(contents[0], 'language') }]
    : sections.map((section, index) => readSection(lines, section, contents[index]));
}

export function hasFrontMatter(text: string): boolean {
  return text.startsWith(FRONT_MATTER_DELIMITER);
}

export function parseVaultMarkdown(text: string): { frontMatter: Fields; fragments: Fragment[] } {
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
  return { frontMatter, fragments: splitFragments(lines.slice(endIndex + 1), frontMatter.contents) };
}
