import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { PYTHON_PATH } from '@dev/backend/startBackend';

import type { Polygon } from '@/domain/geometry/types';
import type { Vector3 } from '@/domain/vector3';

interface RenderOptions {
  seed: number;
  photoCount: number;
  widthPx: number;
  /** How far round the trunk the walk goes. */
  arcDeg: number;
}

/** The content of the renderer's truth.json. */
export interface RenderedPhotoSet {
  photos: { fileName: string; gravity: Vector3 }[];
  girthM: number;
  distanceM: number;
  sections: { heightM: number; outline: Polygon }[];
}

/** Writes JPEGs of a generated trunk to `outputDirectory`. */
export async function renderPhotoSet(
  outputDirectory: string,
  { seed, photoCount, widthPx, arcDeg }: RenderOptions,
): Promise<RenderedPhotoSet> {
  const args = [
    path.join(__dirname, 'render_photo_set.py'),
    outputDirectory,
    `--seed=${seed}`,
    `--photo-count=${photoCount}`,
    `--width-px=${widthPx}`,
    `--arc-deg=${arcDeg}`,
  ];
  const env = { ...process.env, OPENBLAS_NUM_THREADS: '1' };
  await promisify(execFile)(PYTHON_PATH, args, { env });
  return JSON.parse(await readFile(path.join(outputDirectory, 'truth.json'), 'utf8'));
}
