/** Puts a non-breaking space before each unit symbol. */
export function joinUnitsToNumbers(text: string): string {
  return text.replace(/(\d) ([a-z])/gi, '$1\u00A0$2');
}
