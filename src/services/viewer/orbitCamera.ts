import { createStore, type StoreApi } from 'zustand';

import type { Point } from '@/domain/geometry/types';
import {
  getInertiaTranslation,
  INERTIA_DURATION_MS,
  interpolateOrbits,
} from '@/domain/viewer/orbit';
import type { Orbit } from '@/domain/viewer/projection';

export interface OrbitCamera {
  orbitStore: StoreApi<Orbit>;
  animateTo(orbit: Orbit): void;
  /** Continues a drag released at `velocity`, in pixels per second, until it comes to rest. */
  startInertia(velocity: Point, applyDrag: (orbit: Orbit, translation: Point) => Orbit): void;
  stopAnimation(): void;
}

const TRANSITION_DURATION_MS = 450;
const MIN_FLING_SPEED = 60;

function easeInOut(fraction: number): number {
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

/** With `isMotionReduced`, `animateTo` jumps to its orbit and a drag has no inertia. */
export function createOrbitCamera(
  initialOrbit: Orbit,
  { isMotionReduced }: { isMotionReduced: boolean },
): OrbitCamera {
  const orbitStore = createStore(() => initialOrbit);
  let frameRequestId = 0;

  function stopAnimation(): void {
    cancelAnimationFrame(frameRequestId);
  }

  function runAnimation(durationMs: number, getOrbit: (elapsedMs: number) => Orbit): void {
    const startMs = Date.now();
    function advanceFrame(): void {
      const elapsedMs = Math.min(Date.now() - startMs, durationMs);
      orbitStore.setState(getOrbit(elapsedMs));
      if (elapsedMs < durationMs) frameRequestId = requestAnimationFrame(advanceFrame);
    }
    stopAnimation();
    frameRequestId = requestAnimationFrame(advanceFrame);
  }

  return {
    orbitStore,
    stopAnimation,
    animateTo(endOrbit) {
      if (isMotionReduced) return orbitStore.setState(endOrbit);
      const startOrbit = orbitStore.getState();
      runAnimation(TRANSITION_DURATION_MS, (elapsedMs) =>
        interpolateOrbits(startOrbit, endOrbit, easeInOut(elapsedMs / TRANSITION_DURATION_MS)),
      );
    },
    startInertia(velocity, applyDrag) {
      if (isMotionReduced || Math.hypot(...velocity) < MIN_FLING_SPEED) return;
      const startOrbit = orbitStore.getState();
      runAnimation(INERTIA_DURATION_MS, (elapsedMs) =>
        applyDrag(startOrbit, getInertiaTranslation(velocity, elapsedMs)),
      );
    },
  };
}
