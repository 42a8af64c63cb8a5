/** The only language name that is translated. Search matches it in every locale. */
export const PLAIN_TEXT_NAMES = { en: 'Plain text', zh: '纯文本' };
