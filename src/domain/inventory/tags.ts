/** Wider than any number in a real tag, such as a 15-digit RFID code. */
const PADDED_DIGIT_COUNT = 20;

/** Returns the form in which tags are compared: they ignore case and surrounding spaces. */
export function normaliseTag(tag: string): string {
  return tag.trim().toLowerCase();
}

/** Returns a key whose string order is the natural order of tags: T-2 before T-10. */
export function getTagSortKey(tag: string): string {
  return normaliseTag(tag).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}
