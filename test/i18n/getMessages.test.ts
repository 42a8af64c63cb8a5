import { getMessages } from '../../src/i18n/getMessages';

it.each([
  ['system', 'zh-Hans-CN', 'zh'],
  ['system', 'en-GB', 'en'],
  ['system', 'de-DE', 'en'],
  ['zh', 'en-US', 'zh'],
  ['en', 'zh-CN', 'en'],
] as const)('maps the setting %s on a %s device to the %s catalog', (localeSetting, deviceLocale, expected) => {
  expect(getMessages(localeSetting, deviceLocale).locale).toBe(expected);
});

it.each([
  ['en', 1, '1 snippet'],
  ['en', 1_200, '1,200 snippets'],
  ['zh', 1_200, '1,200 个片段'],
] as const)('formats the %s count %i as "%s"', (locale, count, expected) => {
  expect(getMessages(locale, 'en-US').common.snippetCount(count)).toBe(expected);
});
