export class Scanner {
  offset = 0;

  constructor(readonly text: string) {}

  /** Matches the sticky `pattern` at the offset, and advances past a match. */
  accept(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.offset;
    const match = pattern.exec(this.text);
    this.offset += match?.[0].length ?? 0;
    return match;
  }

  isAtEnd(): boolean {
    return this.offset >= this.text.length;
  }

  peekCharacter(): string {
    return this.text.charAt(this.offset);
  }
}
