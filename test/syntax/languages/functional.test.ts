import { listColoredTokens } from '../listColoredTokens';

describe('clojure', () => {
  it.each([
    [
      'a definition',
      '(defn add-one [x] (+ x 1)) ; sum',
      ['keyword: defn', 'function: add-one', 'function: +', 'number: 1', 'comment: ; sum'],
    ],
    ['a semicolon character literal', "[\\; :key 'name]", ['string: \\;', 'key: :key']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'clojure')).toEqual(expected);
  });
});

describe('elixir', () => {
  it.each([
    ['a sigil', '~r/#"/i # note', ['string: ~r/#"/i', 'comment: # note']],
    ['atoms and keys', 'def ok?(x), do: :ok', ['keyword: def', 'function: ok?', 'key: do', 'key: :ok']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'elixir')).toEqual(expected);
  });
});

describe('erlang', () => {
  it.each([
    ['a quote character literal', 'f($", Count). % note', ['function: f', 'string: $"', 'comment: % note']],
    ['an attribute and a based number', '-define(MAX, 16#FF).', ['keyword: -define', 'number: 16#FF']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'erlang')).toEqual(expected);
  });
});

describe('haskell', () => {
  it.each([
    ['primes as parts of names', "f x' = g x' 'a'", ['function: f', "string: 'a'"]],
    ['a nested comment', '{- a {- b -} c -} 1', ['comment: {- a {- b -} c -}', 'number: 1']],
    ['an operator that starts with dashes', '(a --> 1) -- note', ['number: 1', 'comment: -- note']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'haskell')).toEqual(expected);
  });
});
