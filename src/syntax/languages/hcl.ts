import type { LanguageDefinition } from '../types';

export const hcl: LanguageDefinition<'hcl'> = {
  key: 'hcl',
  name: 'HCL',
  color: '#a47be0',
  aliases: ['terraform', 'tf', 'opentofu'],
  extensions: ['hcl', 'tf', 'tfvars', 'nomad'],
};
