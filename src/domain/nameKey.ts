const LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|([\uD800-\uDFFF])/g;

/** The case-insensitive identity of a collection or category name. */
export function getNameKey(name: string): string {
  return (
    name
      .trim()
      .toLowerCase()
      .normalize('NFC')
      .replace(/ς/g, 'σ')
      // UTF-8 has no lone surrogates, so the database stores U+FFFD for each.
      .replace(LONE_SURROGATE, (pair, loneSurrogate) => (loneSurrogate ? '\uFFFD' : pair))
  );
}
