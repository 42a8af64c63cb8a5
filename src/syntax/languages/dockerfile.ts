import { LETTERS } from '../characters';
import { HASH_COMMENT, PLAIN_WORDS } from '../rules/common';
import { DOUBLE_QUOTED_STRING, SINGLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const dockerfile: LanguageDefinition<'dockerfile'> = {
  key: 'dockerfile',
  name: 'Dockerfile',
  color: '#2496ed',
  aliases: ['docker', 'containerfile'],
  extensions: ['dockerfile'],
  fileNames: ['dockerfile', 'containerfile'],
  grammar: {
    vocabulary: { ...PLAIN_WORDS, keywords: 'AS CMD' },
    identifierCharacters: '-+./:@*',
    rules: [
      { ...HASH_COMMENT, precededBy: '\n' },
      // A shell command, with its options and continuation lines.
      {
        triggers: 'RCErce',
        precededBy: '\n',
        pattern: /(RUN|CMD|ENTRYPOINT)((?: +--\S+)*)( (?! *\[)(?:\\\r?\n(?:[ \t]*#.*\r?\n)*|.)*)/iy,
        type: ['keyword', 'plain', { language: 'bash' }],
      },
      {
        triggers: LETTERS,
        precededBy: '\n',
        pattern:
          /(?:ADD|ARG|CMD|COPY|ENTRYPOINT|ENV|EXPOSE|FROM|HEALTHCHECK|LABEL|MAINTAINER|ONBUILD|RUN|SHELL|STOPSIGNAL|USER|VOLUME|WORKDIR)(?!\S)/iy,
        type: 'keyword',
      },
      { triggers: 'a', pattern: /as(?= [\w-]+$)/my, type: 'keyword' },
      { triggers: '$', pattern: /\$(?:\w+|\{[^{}\n]*\})/y, type: 'type' },
      DOUBLE_QUOTED_STRING,
      SINGLE_QUOTED_STRING,
    ],
  },
  detection: {
    strong: [
      /^FROM (?:--platform|[\w.-]+[:/@]\S)/m,
      /^(?:RUN|WORKDIR|ENTRYPOINT|EXPOSE|CMD|MAINTAINER) \S/m,
      /^(?:ENV|ARG|LABEL) \w|^(?:COPY|ADD) \S+ \S*[./]/m,
    ],
  },
};
