/** The `littleEndian` argument of DataView. Every supported binary protocol is little-endian. */
export const LITTLE_ENDIAN = true;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
