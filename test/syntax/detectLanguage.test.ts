import { detectLanguage } from '../../src/syntax';
import { LANGUAGE_KEYS, readSample } from './sampleHelpers';

it.each(LANGUAGE_KEYS)('detects the %s sample', languageKey => {
  expect(detectLanguage(readSample(languageKey))).toBe(languageKey);
});

it.each([
  ['git reset --soft HEAD~1', 'bash'],
  ['$ docker ps -a', 'bash'],
  ['find . -name "*.log" -delete', 'bash'],
  ['pg_dump -Fc app > app.dump', 'bash'],
  ['gh pr create', 'bash'],
  ['go test ./...', 'bash'],
  ['./gradlew assemble', 'bash'],
  ['ssh {{user}}@{{host}}', 'bash'],
  ['NODE_ENV=production node server.js', 'bash'],
  ['node -e "console.log(1)"', 'bash'],
  ['for f in *.png; do optipng $f; done', 'bash'],
  ['SELECT * FROM users;', 'sql'],
  ['TRUNCATE TABLE logs;', 'sql'],
  ['select u.name as author from users u limit 5', 'sql'],
  ['select id, name from users', 'sql'],
  ['console.log(total);', 'javascript'],
  ['const add = (a, b) => a + b;', 'javascript'],
  ['fetch(url).then(response => response.json())', 'javascript'],
  ['interface User {\n  id: number\n}', 'typescript'],
  ['const add = (a: number, b: number) => a + b;', 'typescript'],
  ['def add(a, b):\n    return a + b', 'python'],
  ['df = pd.read_csv("a.csv")', 'python'],
  ['{"id": 1}', 'json'],
  ['"scripts": {\n  "dev": "vite"\n}', 'json'],
  ['{\n  // Editor\n  "editor.tabSize": 2\n}', 'json'],
  ['{"lint": "eslint . | grep error > /dev/null"}', 'json'],
  ['button { cursor: pointer }', 'css'],
  ['.card { display: flex; }', 'css'],
  ['<div class="card">Hello</div>', 'html'],
  ['<link rel="stylesheet" href="a.css">', 'html'],
  ['#include <stdio.h>', 'c'],
  ['#include <vector>', 'cpp'],
  ['if err != nil {\n\treturn err\n}', 'go'],
  ['services:\r\n  db:\r\n    image: postgres\r\n', 'yaml'],
])('detects %j as %s', (code, expected) => {
  expect(detectLanguage(code)).toBe(expected);
});

it.each([
  ['#!/bin/sh', 'bash'],
  ['#!/usr/bin/env python3', 'python'],
  ['#!/usr/bin/env -S node --no-warnings', 'javascript'],
])('reads the interpreter of %s', (shebang, expected) => {
  expect(detectLanguage(`${shebang}\nSELECT 1`)).toBe(expected);
});

it.each([
  '',
  ' \n',
  'x = 1',
  'return -count',
  'make sure -- really',
  'Remember to rotate the keys on Friday.',
  'Select a file from the list',
  'https://example.com/docs',
])('suggests nothing for %j', code => {
  expect(detectLanguage(code)).toBeNull();
});

it('reads only a prefix of the code', () => {
  expect(detectLanguage(`${'note\n'.repeat(1_000)}SELECT * FROM users;`)).toBeNull();
});
