import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import type { CrossSection } from '@/domain/records';

import { useDraftSections } from './useDraftSections';

const MAX_VERSION_COUNT = 100;
const NO_RESULT = { areaM2: null, sectionModulusM3: null, safetyFactor: null };

export interface SectionHistory {
  /** Saves `section` to the draft as one undoable step. */
  commit: (section: CrossSection) => void;
  /** Undefined when there is nothing to undo. */
  undo?: () => void;
  redo?: () => void;
}

function haveEqualInputs(first: CrossSection, second: CrossSection): boolean {
  const firstInputs = { ...first, ...NO_RESULT };
  return replaceEqualDeep(firstInputs, { ...second, ...NO_RESULT }) === firstInputs;
}

/** A change from another screen or device restarts the history, so that undo never reverts it. */
export function useSectionHistory(section: CrossSection): SectionHistory {
  const { saveSection } = useDraftSections();
  const [history, setHistory] = useState({ versions: [section], index: 0 });
  const { versions, index } = haveEqualInputs(section, history.versions[history.index])
    ? history
    : { versions: [section], index: 0 };

  function saveVersion(newVersions: CrossSection[], newIndex: number): void {
    setHistory({ versions: newVersions, index: newIndex });
    saveSection(newVersions[newIndex]);
  }

  function commit(editedSection: CrossSection): void {
    if (haveEqualInputs(section, editedSection)) return;
    const newVersions = [...versions.slice(0, index + 1), editedSection].slice(-MAX_VERSION_COUNT);
    saveVersion(newVersions, newVersions.length - 1);
  }

  return {
    commit,
    undo: index > 0 ? () => saveVersion(versions, index - 1) : undefined,
    redo: index < versions.length - 1 ? () => saveVersion(versions, index + 1) : undefined,
  };
}
