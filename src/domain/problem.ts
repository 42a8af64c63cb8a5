/** A user-facing fault or notice. The message catalog supplies the text for each `code`. */
export type Problem<ParamsByCode, Code extends keyof ParamsByCode = keyof ParamsByCode> = {
  [Key in Code]: { code: Key; params: ParamsByCode[Key] };
}[Code];

export type NoParams = Record<string, never>;
