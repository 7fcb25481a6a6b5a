import type { ReactElement } from 'react';
import type { BufferAttribute, BufferGeometry } from 'three';

interface GeometryAttributeProps {
  name: string;
  /** Integers are normalised. */
  values: Float32Array | Int8Array | Uint8Array;
  valuesPerVertex?: number;
}

/**
 * An attribute that stays on its `bufferGeometry` when unmounted. Fiber would otherwise detach it
 * before disposing the geometry, and three would never delete its GPU buffer.
 */
export function GeometryAttribute({
  name,
  values,
  valuesPerVertex = 3,
}: GeometryAttributeProps): ReactElement {
  function attachAttribute(geometry: BufferGeometry, attribute: BufferAttribute): () => void {
    geometry.setAttribute(name, attribute);
    return () => undefined;
  }

  const isNormalised = !(values instanceof Float32Array);
  return (
    <bufferAttribute attach={attachAttribute} args={[values, valuesPerVertex, isNormalised]} />
  );
}
