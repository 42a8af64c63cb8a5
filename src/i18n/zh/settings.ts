import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  appearanceSection: '外观',
  fontSize: '代码字号',
  fontSizeValue: fontSize => `${fontSize} pt`,
  previewCode: '// 实时预览\nconst total = sum(prices) * 1.2;',
  accentColor: '强调色',
  language: '语言',
  localeNames: { system: '跟随系统', en: 'English', zh: '简体中文' },
  librarySection: '片段库',
  defaultView: '默认视图',
  defaultSort: '默认排序',
  dataSection: '数据',
  backup: '备份',
  neverBackedUp: '从未备份',
  restore: '恢复',
  exportJson: '导出 JSON',
  importJson: '导入 JSON',
  dataNote: '备份还包含设置和历史版本。恢复会替换整个片段库，导入则会合并到片段库中。',
  deleteAllData: '删除所有数据',
  aboutSection: '关于',
  privacyTitle: '完全离线，保护隐私',
  privacyNote:
    '片段只保存在本机：无需账号，不做同步，也不收集使用数据。系统云备份不包含你的片段，' +
    '卸载应用时会一并删除，请妥善保存一份备份文件。',
  version: '版本',
  licenses: '字体许可',
};
