import { useEffect, useState } from 'react';

import type { InstrumentReading } from '@/domain/instruments/reading';
import {
  type Equipment,
  getInputMode,
  type InputMode,
} from '@/domain/instruments/routines/equipment';
import { receiveReading } from '@/domain/instruments/routines/session';
import { reviewStages, type StageReview } from '@/domain/instruments/routines/stageResult';
import {
  findActivePosition,
  type Position,
  resolveStages,
  type RoutineSession,
  type Stage,
} from '@/domain/instruments/routines/stages';

import { useAdapters } from './useAdapters';
import { useDraft } from './useDraft';

export interface GuidedSession extends StageReview {
  session: RoutineSession;
  stages: Stage[];
  position: Position | null;
  inputMode: InputMode | null;
  addReading(reading: InstrumentReading, inputMode: InputMode): void;
  updateSession(update: (session: RoutineSession) => RoutineSession): void;
}

/** Runs a session's routines, with a haptic tick for each accepted reading. */
export function useGuidedSession(
  initialSession: RoutineSession,
  equipment: Equipment,
): GuidedSession {
  const { haptics } = useAdapters();
  const { assessment } = useDraft();
  const [session, updateSession] = useState(initialSession);
  const stages = resolveStages(session, equipment);
  const position = findActivePosition(session, stages);

  useEffect(() => {
    if (session.acceptedCount > 0) haptics.playTick();
  }, [haptics, session.acceptedCount]);

  function addReading(reading: InstrumentReading, inputMode: InputMode): void {
    const takenAt = new Date().toISOString();
    updateSession((current) => receiveReading(current, equipment, { reading, inputMode, takenAt }));
  }

  return {
    session,
    stages,
    position,
    inputMode: position && getInputMode(position.stage.equipment, position.step.readingKind),
    ...reviewStages(stages, assessment),
    addReading,
    updateSession,
  };
}
