import { forEachChunk } from '@/domain/pointCloud/chunks';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';

import { encodeAscii } from './ascii';

const STORED_FORMAT_VERSION = 1;
const POSITION_SIZE_BYTES = 12;
const COLOR_SIZE_BYTES = 3;

function createHeader(pointCount: number, hasColor: boolean): Uint8Array {
  const channels = hasColor ? ['red', 'green', 'blue'] : [];
  const lines = [
    'ply',
    'format binary_little_endian 1.0',
    `comment Windfirm scan ${STORED_FORMAT_VERSION}: metres, Z-up, origin at the trunk base`,
    `element vertex ${pointCount}`,
    ...['x', 'y', 'z'].map((axis) => `property float ${axis}`),
    ...channels.map((channel) => `property uchar ${channel}`),
    'end_header',
  ];
  return encodeAscii(`${lines.join('\n')}\n`);
}

/** Encodes a normalised cloud as the binary PLY that is stored and synced. */
export function* writeStoredPly({ positions, colors }: PointCloud): Task<Uint8Array> {
  const pointCount = positions.length / 3;
  const header = createHeader(pointCount, colors !== null);
  const recordSizeBytes = POSITION_SIZE_BYTES + (colors ? COLOR_SIZE_BYTES : 0);
  const bytes = new Uint8Array(header.length + pointCount * recordSizeBytes);
  bytes.set(header);
  const view = new DataView(bytes.buffer, header.length);
  yield* forEachChunk(pointCount, (start, end) => {
    for (let pointIndex = start; pointIndex < end; pointIndex += 1) {
      const recordOffset = pointIndex * recordSizeBytes;
      for (let component = 0; component < 3; component += 1) {
        const index = pointIndex * 3 + component;
        view.setFloat32(recordOffset + component * 4, positions[index], true);
        if (colors) view.setUint8(recordOffset + POSITION_SIZE_BYTES + component, colors[index]);
      }
    }
  });
  return bytes;
}
