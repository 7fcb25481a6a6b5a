import type { ReactElement } from 'react';
import type { BufferAttribute, BufferGeometry } from 'three';

interface GeometryAttributeProps {
  name: string;
  /** Three values for each vertex. Integers are normalised. */
  values: Float32Array | Int8Array | Uint8Array;
}

/**
 * An attribute that stays on its `bufferGeometry` when unmounted. Fiber would otherwise detach it
 * before disposing the geometry, and three would never delete its GPU buffer.
 */
export function GeometryAttribute({ name, values }: GeometryAttributeProps): ReactElement {
  function attachAttribute(geometry: BufferGeometry, attribute: BufferAttribute): () => void {
    geometry.setAttribute(name, attribute);
    return () => undefined;
  }

  const isNormalised = !(values instanceof Float32Array);
  return <bufferAttribute attach={attachAttribute} args={[values, 3, isNormalised]} />;
}
