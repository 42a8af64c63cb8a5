import fc from 'fast-check';
import { getCaretPosition, moveCaretLeft, moveCaretRight } from '../../../../src/domain/text/caret';
import { type CodeState, createCodeState, selectRange } from '../../../../src/features/editor/text/codeState';
import {
  appendText,
  changeIndentation,
  changeSelection,
  insertText,
  redoEdit,
  replaceCode,
  undoEdit,
} from '../../../../src/features/editor/text/commands';
import { detectIndentUnit, indentLines, outdentLines } from '../../../../src/features/editor/text/indentation';
import { applySelectionChange, applyTextChange } from '../../../../src/features/editor/text/inputEvents';
import { toCodeRange } from '../../../../src/features/editor/text/inputText';

/** In `markedCode`, one "|" marks the caret and two mark the selection. */
function parseState(markedCode: string) {
  const [prefix, ...otherParts] = markedCode.split('|');
  const end = prefix.length + (otherParts.length > 1 ? otherParts[0].length : 0);
  return selectRange(createCodeState(markedCode.replaceAll('|', '')), { start: prefix.length, end });
}

function formatState({ code, inputSelection }: CodeState) {
  const { start, end } = toCodeRange(code, inputSelection);
  return `${code.slice(0, start)}|${start === end ? '' : `${code.slice(start, end)}|`}${code.slice(end)}`;
}

/** Sends a native input's two events for replacing the selection and `deleteCount` characters before it. */
function sendKeystroke(state: CodeState, text: string, { deleteCount = 0, isIos = true } = {}) {
  const prefix = state.inputText.slice(0, state.inputSelection.start - deleteCount) + text;
  const changedState = applyTextChange(state, prefix + state.inputText.slice(state.inputSelection.end), isIos);
  return applySelectionChange(changedState, { start: prefix.length, end: prefix.length });
}

function typeText(state: CodeState, text: string) {
  return [...text].reduce((current, character) => sendKeystroke(current, character), state);
}

describe('typing', () => {
  it.each([
    ['  a|', '  a\n  |'],
    ['\t\ta|\nb', '\t\ta\n\t\t|\nb'],
    ['  a|\n\n\n', '  a\n  |\n\n\n'],
    ['  |  a', '  \n  |  a'],
    ['  a|bc|d', '  a\n  |d'],
    ['|  a', '\n|  a'],
  ])('keeps the indentation on Enter in %j', (before, expected) => {
    expect(formatState(typeText(parseState(before), '\n'))).toBe(expected);
  });

  it.each([
    ['a|\r\nb\r\n', 'x', 'ax|\r\nb\r\n'],
    ['a\r\nb|\r\n', '\n', 'a\r\nb\r\n|\r\n'],
    ['a\r\n\tb|', '\nc', 'a\r\n\tb\r\n\tc|'],
    ['a\r\nb\nc\rd|', 'x', 'a\r\nb\nc\rdx|'],
  ])('keeps the line breaks of %j when %j is typed', (before, text, expected) => {
    expect(formatState(typeText(parseState(before), text))).toBe(expected);
  });

  it('deletes a whole CRLF with one Backspace', () => {
    expect(formatState(sendKeystroke(parseState('a\r\n|b\r\n'), '', { deleteCount: 1 }))).toBe('a|b\r\n');
  });

  it('keeps the caret on a forward Delete among equal characters', () => {
    expect(formatState(applyTextChange(parseState('a|aab'), 'aab', false))).toBe('a|ab');
  });

  it('does not indent the lines of a system paste', () => {
    expect(formatState(sendKeystroke(parseState('  a|'), '\nb\n'))).toBe('  a\nb\n|');
  });

  it('keeps the CRLF of a system paste', () => {
    expect(formatState(sendKeystroke(parseState('|xyz'), 'a\r\nb\r\n'))).toBe('a\r\nb\r\n|xyz');
  });
});

describe('smart punctuation', () => {
  it.each([
    ['a = |', '“', 0, 'a = "|'],
    ['"a|', '”', 0, '"a"|'],
    ['it|', '’', 0, "it'|"],
    ['ls -|', '—', 1, 'ls --|'],
    ['配置\n|', '‘', 0, "配置\n'|"],
  ])('reverts %j + %s on iOS', (before, text, deleteCount, expected) => {
    expect(formatState(sendKeystroke(parseState(before), text, { deleteCount }))).toBe(expected);
  });

  it.each([
    ['a quote on a line with CJK text', '// 配置|', '“', true, '// 配置“|'],
    ['pasted quotes', '|', '“a”', true, '“a”|'],
    ['an em dash that replaces no hyphen', 'a |', '—', true, 'a —|'],
    ['a quote on Android', '|', '“', false, '“|'],
  ])('keeps %s', (_name, before, text, isIos, expected) => {
    expect(formatState(sendKeystroke(parseState(before), text, { isIos }))).toBe(expected);
  });
});

describe('indentation', () => {
  it.each([
    ['a\n\tb', 'python', '\t'],
    ['a\n  b\n    c', 'go', '  '],
    ['/**\n * a\n */\n    b', 'java', '    '],
    ['call(a,\n         b)', 'c', '    '],
    ['build:', 'makefile', '\t'],
    ['pass', 'python', '    '],
    ['a', 'plaintext', '  '],
  ])('detects the unit of %j in %s', (code, language, expected) => {
    expect(detectIndentUnit(code, language)).toBe(expected);
  });

  it.each([
    ['|', '  |'],
    ['a|b', '  a|b'],
    ['a\n|\nb', 'a\n  |\nb'],
    ['|a\n\nb|', '  |a\n\n  b|'],
    ['|a\n|b', '  |a\n|b'],
    ['a|b\r\n\tc|d\r\n', '\ta|b\r\n\t\tc|d\r\n'],
  ])('indents %j', (before, expected) => {
    expect(formatState(changeIndentation(parseState(before), 'plaintext', indentLines))).toBe(expected);
  });

  it.each([
    ['  a\n    b|', '  a\n  b|'],
    ['\t\ta|', '\ta|'],
    [' a|', 'a|'],
    ['a|', 'a|'],
    ['a\n | b', 'a\n|b'],
    ['|  a\nb\n  c|', '|a\nb\nc|'],
  ])('outdents %j', (before, expected) => {
    expect(formatState(changeIndentation(parseState(before), 'plaintext', outdentLines))).toBe(expected);
  });
});

describe('caret', () => {
  it.each([
    ['ab|', 'a|b'],
    ['|a', '|a'],
    ['a😀|', 'a|😀'],
    ['a\r\n|b', 'a|\r\nb'],
    ['a|bc|d', 'a|bcd'],
  ])('moves left in %j', (before, expected) => {
    expect(formatState(changeSelection(parseState(before), moveCaretLeft))).toBe(expected);
  });

  it.each([
    ['|ab', 'a|b'],
    ['a|', 'a|'],
    ['|😀a', '😀|a'],
    ['a|\r\nb', 'a\r\n|b'],
    ['a|bc|d', 'abc|d'],
  ])('moves right in %j', (before, expected) => {
    expect(formatState(changeSelection(parseState(before), moveCaretRight))).toBe(expected);
  });

  it.each([
    ['', 0, 1, 1],
    ['\na', 0, 1, 1],
    ['ab\ncd', 2, 1, 3],
    ['ab\n\n', 4, 3, 1],
    ['a\n😀b', 4, 2, 2],
  ])('locates the caret of %j at offset %i', (code, offset, lineNumber, columnNumber) => {
    expect(getCaretPosition(code, offset)).toEqual({ lineNumber, columnNumber });
  });
});

describe('paste', () => {
  it('does not indent a pasted newline', () => {
    expect(formatState(insertText(parseState('  a|'), '\n'))).toBe('  a\n|');
  });

  it.each([
    ['|a|', 'a\nb|'],
    ['|a\n', 'a\nb|'],
    ['|x\r\na', 'x\r\na\r\nb|'],
  ])('appends to %j on a line of its own', (before, expected) => {
    expect(formatState(appendText(parseState(before), 'b'))).toBe(expected);
  });
});

describe('undo', () => {
  it('does not erase newly opened code', () => {
    expect(undoEdit(createCodeState('stored')).code).toBe('stored');
  });

  it('removes one typed word at a time', () => {
    expect(formatState(undoEdit(typeText(parseState('|'), 'let total')))).toBe('let |');
  });

  it('restores consecutive deletions together', () => {
    const state = [1, 1].reduce(
      (current, deleteCount) => sendKeystroke(current, '', { deleteCount }),
      parseState('abc|'),
    );

    expect(formatState(undoEdit(state))).toBe('abc|');
  });

  it('has nothing to redo after a new edit', () => {
    const undoneState = undoEdit(typeText(parseState('|'), 'a'));

    expect(redoEdit(typeText(undoneState, 'b')).code).toBe('b');
  });

  it('keeps at most 200 edits', () => {
    expect(typeText(parseState('|'), ';'.repeat(250)).undoStack).toHaveLength(200);
  });

  it('keeps at most 1,000,000 characters', () => {
    const state = [...'abcdef'].reduce((current, text) => replaceCode(current, text.repeat(200_000)), parseState('|'));

    expect(state.undoStack.map(edit => edit.insertedText[0])).toEqual(['e', 'f']);
  });
});

describe('any sequence of input changes', () => {
  const buildText = (units: string[]) => fc.string({ unit: fc.constantFrom(...units) });
  const code = buildText(['a', ' ', '\t', '\n', '\r\n', '\r', '😀', '😁']);
  const singleLine = buildText(['a', 'b', '😀', '😁', 'x'.repeat(3_000)]);

  it('is reverted by Undo and repeated by Redo', () => {
    const property = fc.property(code, fc.array(code), (initialCode, texts) => {
      const edited = texts.reduce((state, text) => applyTextChange(state, text, true), createCodeState(initialCode));
      const undone = texts.reduce(undoEdit, edited);

      expect([undone.code, texts.reduce(redoEdit, undone).code]).toEqual([initialCode, edited.code]);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('gives the text of the input, whatever the last reported selection', () => {
    const property = fc.property(singleLine, singleLine, fc.nat(9), fc.nat(3), (oldText, newText, start, length) => {
      const state = applySelectionChange(createCodeState(oldText), { start, end: start + length });

      expect(applyTextChange(state, newText, true).code).toBe(newText);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
