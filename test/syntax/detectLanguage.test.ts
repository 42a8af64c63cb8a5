import { detectLanguage } from '../../src/syntax';
import { LANGUAGE_KEYS, readSample } from './samples';

it.each(LANGUAGE_KEYS)('detects the %s sample', languageKey => {
  expect(detectLanguage(readSample(languageKey))).toBe(languageKey);
});

it.each([
  ['git reset --soft HEAD~1', 'bash'],
  ['$ docker ps -a', 'bash'],
  ['find . -name "*.log" -delete', 'bash'],
  ['SELECT * FROM users;', 'sql'],
  ['select id, name from users', 'sql'],
  ['console.log(total);', 'javascript'],
  ['const add = (a, b) => a + b;', 'javascript'],
  ['const add = (a: number, b: number) => a + b;', 'typescript'],
  ['def add(a, b):\n    return a + b', 'python'],
  ['{"id": 1}', 'json'],
  ['.card { display: flex; }', 'css'],
  ['<div class="card">Hello</div>', 'html'],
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
  'Remember to rotate the keys on Friday.',
  'Select a file from the list',
  'https://example.com/docs',
])('suggests nothing for %j', code => {
  expect(detectLanguage(code)).toBeNull();
});

it('reads only a prefix of the code', () => {
  expect(detectLanguage(`${'note\n'.repeat(1_000)}SELECT * FROM users;`)).toBeNull();
});
