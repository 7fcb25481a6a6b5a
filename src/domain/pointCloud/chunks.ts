import type { Task } from '@/domain/task';

/** A loop over this many points takes a few milliseconds in an interpreter. */
const POINTS_PER_CHUNK = 8192;

/** Calls `processChunk` on consecutive ranges of `pointCount` points, yielding after each. */
export function* forEachChunk(
  pointCount: number,
  processChunk: (start: number, end: number) => void,
): Task<void> {
  for (let start = 0; start < pointCount; start += POINTS_PER_CHUNK) {
    const end = Math.min(start + POINTS_PER_CHUNK, pointCount);
    processChunk(start, end);
    yield end / pointCount;
  }
}
