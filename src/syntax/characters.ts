/** Scanner tables have an entry per ASCII code, and this one for all other characters, which count as letters. */
export const NON_ASCII_INDEX = 128;

export const WHITESPACE = ' \t\r\n';
export const DIGITS = '0123456789';
export const UPPERCASE_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const LOWERCASE_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
export const LETTERS = `${UPPERCASE_LETTERS}${LOWERCASE_LETTERS}_${String.fromCharCode(NON_ASCII_INDEX)}`;
