import {
  type ConvertedCode,
  renderTemplate,
  shareDefaults,
  type TemplateField,
  type TemplatePart,
} from './renderTemplate';

// Only Raycast's own names match: any other text in braces is code.
const KINDS = 'argument|browser-tab|calculator|clipboard|cursor|date|datetime|day|selection|snippet|time|uuid';
const MODIFIERS = 'json-stringify|lowercase|percent-encode|raw|trim|uppercase';
const ATTRIBUTE_LIST = /(?: +[a-z]+=(?:"[^"]*"|[^\s"{}|]+)){0,8}/.source;
const DYNAMIC_PLACEHOLDER = new RegExp(`\\{(${KINDS})(${ATTRIBUTE_LIST})((?: *\\| *(?:${MODIFIERS}))*) *\\}`, 'g');
const ATTRIBUTE = /([a-z]+)=(?:"([^"]*)"|(\S+))/g;

function createField([source, kind, attributeList, modifierList]: RegExpMatchArray, offset: number): TemplateField {
  const attributes = new Map(
    Array.from(attributeList.matchAll(ATTRIBUTE), ([, key, quotedValue, bareValue]) => [key, quotedValue ?? bareValue]),
  );
  const name = attributes.get('name');
  const firstOption = attributes.get('options')?.split(',')[0].trim();
  // Each unnamed argument is a separate input.
  const unnamedKey = kind === 'argument' ? String(offset) : source;
  const field: TemplateField = {
    key: name ? `${kind} ${name}` : unnamedKey,
    nameHint: name || kind,
    defaultValue: attributes.get('default') ?? firstOption ?? attributes.get('format') ?? null,
  };
  if (firstOption !== undefined) {
    return { ...field, omission: 'choicesOmitted' };
  }
  return modifierList !== '' || attributes.has('offset') ? { ...field, omission: 'transformOmitted' } : field;
}

/** Converts dynamic placeholders such as `{argument name="host"}` and `{clipboard}`, and removes `{cursor}`. */
export function convertRaycastText(text: string): ConvertedCode {
  const parts: TemplatePart[] = [];
  let textStart = 0;
  for (const match of text.matchAll(DYNAMIC_PLACEHOLDER)) {
    parts.push(text.slice(textStart, match.index), match[1] === 'cursor' ? '' : createField(match, match.index));
    textStart = match.index + match[0].length;
  }
  return renderTemplate(shareDefaults([...parts, text.slice(textStart)]));
}
