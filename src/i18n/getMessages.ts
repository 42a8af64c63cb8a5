import type { LocaleSetting } from '../domain/settings';
import { en } from './en';
import type { Messages } from './messages';
import { zh } from './zh';

export function getMessages(localeSetting: LocaleSetting, deviceLocale: string): Messages {
  const locale = localeSetting === 'system' ? deviceLocale : localeSetting;
  return locale.split('-')[0] === 'zh' ? zh : en;
}
