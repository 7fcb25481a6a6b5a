import type { Assessment } from '@/domain/records';

import { describeScope, type ExportScope } from './exportScope';

/** White space, and every ASCII character other than a letter, a digit or an underscore. */
const UNSAFE_PATTERN = /(?:\s|[^\w\u00a1-\uffff])+/g;
/** In characters. Even at four bytes each, a whole name stays under 255 bytes. */
const MAX_LABEL_LENGTH = 48;

/** Turns a tag or a site name into part of a file name that every file system accepts. */
function formatFileLabel(text: string): string {
  const characters = [...text.normalize().replace(UNSAFE_PATTERN, '-')];
  return characters.slice(0, MAX_LABEL_LENGTH).join('').replace(/^-|-$/g, '') || 'unnamed';
}

/** `today` is an ISO 8601 date. */
export function formatArchiveName(scope: ExportScope, today: string): string {
  return `Windfirm-${formatFileLabel(describeScope(scope))}-${today}.zip`;
}

/** Returns a name without an extension, such as "T-014-assessment-4". */
export function formatResultName(
  tag: string,
  { sequence, state }: Pick<Assessment, 'sequence' | 'state'>,
): string {
  const name = `${formatFileLabel(tag)}-assessment-${sequence}`;
  return state === 'final' ? name : `${name}-draft`;
}

/** Hands out names that differ even on a file system that ignores case. */
export class UniqueNames {
  private readonly counts = new Map<string, number>();

  /** `name` must not end in a number in parentheses, which marks a repetition. */
  reserveName(name: string): string {
    const key = name.toLowerCase();
    const count = (this.counts.get(key) ?? 0) + 1;
    this.counts.set(key, count);
    return count === 1 ? name : `${name}(${count})`;
  }
}
