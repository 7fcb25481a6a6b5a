const NON_ASCII_PATTERN = /[^ -~]/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['‘’]/g;
const SEPARATOR_PATTERN = /[\s\-–_.,:;/()[\]"“”#°×*]+/g;

/** Returns `text` as lower-case words without accents or punctuation, joined by single spaces. */
export function normaliseSearchText(text: string): string {
  // Hermes on Android calls into Java for normalize, so ASCII text skips it.
  const plainText = NON_ASCII_PATTERN.test(text)
    ? text.normalize('NFD').replace(ACCENT_PATTERN, '')
    : text;
  return plainText
    .toLowerCase()
    .replace(APOSTROPHE_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** Removes separators too, so that "t14" finds "T-14". */
export function getSearchKey(text: string): string {
  return normaliseSearchText(text).replace(/ /g, '');
}
