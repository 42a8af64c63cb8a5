import { type ConvertedCode, renderTemplate, shareDefaults, type TemplateField } from './renderTemplate';

// Narrower than pet's own pattern, which also matches shell syntax such as `< input 2>` and `<<EOF>`.
const PARAMETER = /(?<!<)<([^\s<>=(/!?&](?:[^<>\r\n]*[^\s<>])?)>/;
const FIRST_CHOICE = /^\|_(.*?)_\|/;

function createField(parameter: string): TemplateField {
  const [name] = parameter.split('=', 1);
  const defaultText = name === parameter ? null : parameter.slice(name.length + 1);
  const choiceMatch = FIRST_CHOICE.exec(defaultText ?? '');
  return {
    key: name,
    nameHint: name,
    defaultValue: choiceMatch?.[1] ?? defaultText,
    omission: choiceMatch && choiceMatch[0] !== defaultText ? 'choicesOmitted' : undefined,
  };
}

/** Converts `<name>`, `<name=default>` and `<name=|_a_||_b_|>`. */
export function convertPetCommand(command: string): ConvertedCode {
  // split puts each captured parameter at an odd index.
  const parts = command.split(PARAMETER).map((segment, index) => (index % 2 === 0 ? segment : createField(segment)));
  return renderTemplate(shareDefaults(parts));
}
