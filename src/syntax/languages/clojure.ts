import type { LanguageDefinition } from '../types';

export const clojure: LanguageDefinition<'clojure'> = {
  key: 'clojure',
  name: 'Clojure',
  color: '#db5855',
  aliases: ['clj', 'cljs', 'clojurescript', 'edn'],
  extensions: ['clj', 'cljs', 'cljc', 'edn', 'bb'],
};
