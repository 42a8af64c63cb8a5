import { assertWithinDepth, type BodyNode, type Marker, parseVsCodeBody } from './parseVsCodeBody';
import {
  assertWithinExpansionLimit,
  type ConvertedCode,
  getDefaultText,
  isField,
  isPlaceholderName,
  renderTemplate,
  type TemplateField,
  type TemplatePart,
} from './renderTemplate';
import { applyTransform } from './vsCodeTransform';

const FINAL_TABSTOP = 0;
// What each adds to `expandedLength`, which bounds the markers and patterns that one body can expand to.
const MARKER_COST = 40;
const TRANSFORM_COST = 2_000;

// Without a value, VS Code inserts nothing for one of its own variables, and the name for any other.
const EDITOR_VARIABLES = new Set(
  `BLOCK_COMMENT_END BLOCK_COMMENT_START CLIPBOARD CURRENT_DATE CURRENT_DAY_NAME CURRENT_DAY_NAME_SHORT CURRENT_HOUR
  CURRENT_MILLISECOND CURRENT_MILLISECONDS_UNIX CURRENT_MINUTE CURRENT_MONTH CURRENT_MONTH_NAME CURRENT_MONTH_NAME_SHORT
  CURRENT_SECOND CURRENT_SECONDS_UNIX CURRENT_TIMEZONE_NAME CURRENT_TIMEZONE_OFFSET CURRENT_YEAR CURRENT_YEAR_SHORT
  CURSOR_INDEX CURSOR_NUMBER LINE_COMMENT RANDOM RANDOM_HEX RELATIVE_FILEPATH SELECTION TM_CURRENT_LINE TM_CURRENT_WORD
  TM_DIRECTORY TM_DIRECTORY_BASE TM_FILENAME TM_FILENAME_BASE TM_FILEPATH TM_LINE_INDEX TM_LINE_NUMBER TM_SELECTED_TEXT
  UUID WORKSPACE_FOLDER WORKSPACE_NAME`.split(/\s+/),
);

interface Expansion {
  /** For each tabstop index, the first marker with a default. It gives the default of all markers with that index. */
  definitionsById: Map<Marker['id'], Marker>;
  /** The work done so far. Linked tabstops inside defaults can make it grow exponentially. */
  expandedLength: number;
}

function collectDefinitions(nodes: BodyNode[], definitionsById: Expansion['definitionsById']): void {
  for (const node of nodes) {
    if (typeof node !== 'string' && node.children.length > 0) {
      if (typeof node.id === 'number' && node.id !== FINAL_TABSTOP && !definitionsById.has(node.id)) {
        definitionsById.set(node.id, node);
      }
      collectDefinitions(node.children, definitionsById);
    }
  }
}

function createField(id: Marker['id'], defaultValue: string, omission?: TemplateField['omission']): TemplateField {
  const nameHint = typeof id === 'number' && isPlaceholderName(defaultValue) ? defaultValue : String(id);
  return { key: String(id), nameHint, defaultValue, omission };
}

function expandMarker(marker: Marker, ancestors: Marker[], expansion: Expansion): TemplatePart[] {
  const { id, transform } = marker;
  if (typeof id === 'string' && marker.children.length === 0 && !EDITOR_VARIABLES.has(id)) {
    return [createField(id, id, transform && 'transformOmitted')];
  }
  const definition = expansion.definitionsById.get(id) ?? marker;
  if (ancestors.includes(definition)) {
    return [];
  }
  const parts = expandNodes(definition.children, [...ancestors, definition], expansion);
  const defaultText = parts.map(getDefaultText).join('');
  if (transform) {
    expansion.expandedLength += TRANSFORM_COST;
    const transformedText = applyTransform(transform, defaultText);
    return [createField(id, transformedText ?? defaultText, 'transformOmitted')];
  }
  // Placeholders do not nest, so the inner fields are the ones that stay.
  if (parts.some(isField) || (id === FINAL_TABSTOP && !isPlaceholderName(defaultText))) {
    return parts;
  }
  return [createField(id, defaultText, definition.hasMoreChoices ? 'choicesOmitted' : undefined)];
}

function expandNodes(nodes: BodyNode[], ancestors: Marker[], expansion: Expansion): TemplatePart[] {
  assertWithinDepth(ancestors.length);
  return nodes.flatMap(node => {
    expansion.expandedLength += typeof node === 'string' ? node.length : MARKER_COST;
    assertWithinExpansionLimit(expansion.expandedLength);
    return typeof node === 'string' ? node : expandMarker(node, ancestors, expansion);
  });
}

/** Converts tabstops and variables to placeholders, and removes escapes and the final cursor. */
export function convertVsCodeBody(body: string): ConvertedCode {
  const nodes = parseVsCodeBody(body);
  const expansion: Expansion = { definitionsById: new Map(), expandedLength: 0 };
  collectDefinitions(nodes, expansion.definitionsById);
  return renderTemplate(expandNodes(nodes, [], expansion));
}
