import { BLOCK_COMMENT, DASH_COMMENT, NUMBER } from '../rules/common';
import { createStringRule, DOUBLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const sql: LanguageDefinition<'sql'> = {
  key: 'sql',
  name: 'SQL',
  color: '#e38c00',
  aliases: ['mysql', 'pgsql', 'postgres', 'postgresql', 'sqlite', 'plsql', 'plpgsql', 'tsql', 'sqlserver'],
  extensions: ['sql', 'ddl', 'psql'],
  grammar: {
    vocabulary: {
      keywords: `add after all alter analyze and any array as asc auto_increment autoincrement before begin between
        by call cascade case check close clustered collate column comment commit concurrently conflict connect
        constraint continue create cross current current_date current_timestamp cursor database declare default
        definer delete delimiter desc disable distinct do drop each else elsif enable end engine escape except
        exception exec execute exists exit explain extension false fetch filter first following for foreign from
        full function go grant group having identified identity if ignore ilike immutable in increment index inner
        insert intersect into is join key language lateral left like limit load lock loop matched materialized merge
        natural next no nocount nonclustered not nothing null nulls of off offset on only open option or order out
        outer output over owner partition perform policy pragma preceding primary privileges proc procedure raise
        recursive references rename replace restrict return returning returns revoke right rollback row rows schema
        security select sequence set show sql stable statement strict table tables tablespace temporary then to top
        transaction trigger true truncate type unbounded union unique update use user using vacuum values view
        volatile when where while window with without`,
      types: `bigint bigserial binary bit blob bool boolean bytea char character date datetime decimal double enum
        float int integer interval json jsonb longtext mediumint number numeric nvarchar precision real serial
        smallint text time timestamp timestamptz tinyint unsigned uuid varchar varchar2 varying zone`,
      ignoreCase: true,
      pascalCaseType: 'plain',
      pascalCaseCallType: 'function',
    },
    identifierCharacters: '@',
    rules: [
      DASH_COMMENT,
      BLOCK_COMMENT,
      // MySQL's comment. Elsewhere "#" starts a temporary table's name or an operator.
      { triggers: '#', precededBy: '\n', pattern: /#(?!\w).*/y, type: 'comment' },
      // MySQL escapes a quote with a backslash, but standard SQL can end a string with one: 'C:\'.
      createStringRule("'", {
        isRaw: true,
        isMultiline: true,
        rules: [{ triggers: '\\', pattern: /\\(?:\\|'(?=\w))/y, type: 'string' }],
      }),
      DOUBLE_QUOTED_STRING,
      createStringRule('`', { isRaw: true }),
      NUMBER,
    ],
  },
  detection: {
    strong: [
      /^\s*(?:SELECT|DELETE FROM|TRUNCATE|EXPLAIN|SHOW|PRAGMA)\s+\S/m,
      /^\s*select\s+(?:distinct )?(?:\*|[\w.]+(?: as \w+)?(?:,|\(|\s+from [\w.]+(?:;|$|(?: \w+)?\s+(?:where|join|order by|limit) )))/im,
      /^\s*(?:create|alter|drop) (?:or replace |unique |temporary )?(?:table|view|index|database|function|procedure|trigger|schema|type|extension|user|sequence|package) /im,
      /^\s*(?:insert into \S+\s*(?:\(|values|select)|delete from \S+(?:;|\s+where)|update \S+\s+set |with (?:recursive )?\w+ as \(|grant \w+.* on )/im,
    ],
    weak: [
      /\b(?:group|order) by\b/i,
      /\b(?:inner|left|right) join\b/i,
      /\b(?:varchar|primary key|not null)\b/i,
      /\bWHERE\b/,
      /\bFROM \w/,
    ],
  },
};
