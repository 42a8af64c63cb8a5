import type { LanguageDefinition } from '../types';

export const graphql: LanguageDefinition<'graphql'> = {
  key: 'graphql',
  name: 'GraphQL',
  color: '#f04db8',
  aliases: ['gql', 'graphqlschema'],
  extensions: ['graphql', 'graphqls', 'gql'],
};
