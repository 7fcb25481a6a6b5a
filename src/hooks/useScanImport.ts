import { useState } from 'react';

import { limitFindings } from '@/domain/capture/limitFindings';
import { DEFAULT_BASE_CHOICE, type BaseChoice } from '@/domain/pointCloud/normalise/normaliseScan';
import {
  STORED_ORIENTATION,
  type ScanOrientation,
} from '@/domain/pointCloud/normalise/orientation';
import {
  previewCandidates,
  previewScan,
  previewSurvey,
  type CandidatePreview,
  type ScanPreview,
  type SurveyPreview,
} from '@/domain/scan/previews';
import { runTask } from '@/domain/task';
import type { ScanSource } from '@/services/scans/scanSources';

import { useTaskQuery } from './useTaskQuery';

export interface ScanReview {
  orientation: ScanOrientation;
  baseChoice: BaseChoice;
  survey: SurveyPreview;
  preview: ScanPreview;
  /** True while `survey` and `preview` still show the state before the last correction. */
  isUpdating: boolean;
  correctOrientation(orientation: ScanOrientation): void;
  invertScan(): void;
  correctBase(baseChoice: BaseChoice): void;
}

type ScanImport =
  | { status: 'reading' | 'surveying' | 'measuring'; progress: number }
  | { status: 'failed'; error: Error }
  | {
      status: 'needsUnit';
      candidates: CandidatePreview[];
      selectOrientation(orientation: ScanOrientation): void;
    }
  | { status: 'ready'; review: ScanReview };

/** Reads a source and previews it. A correction repeats only the stages that depend on it. */
export function useScanImport({ id, method, readCloud }: ScanSource): ScanImport {
  const isCapture = method !== 'import';
  const [selectedOrientation, setSelectedOrientation] = useState(
    isCapture ? STORED_ORIENTATION : undefined,
  );
  const [baseChoice, setBaseChoice] = useState(DEFAULT_BASE_CHOICE);

  const fileQuery = useTaskQuery({ queryKey: ['scanImports', id], run: readCloud });
  const file = fileQuery.data;

  const candidatesQuery = useTaskQuery({
    queryKey: ['scanImports', id, 'candidates'],
    run:
      file &&
      (async (options) =>
        isCapture ? [] : runTask(previewCandidates(file.cloud, file.statedUnit), options)),
  });
  const candidates = candidatesQuery.data;
  const orientation =
    selectedOrientation ?? (candidates?.length === 1 ? candidates[0].orientation : undefined);

  const surveyQuery = useTaskQuery({
    queryKey: ['scanImports', id, 'survey', orientation],
    run:
      file &&
      orientation &&
      ((options) => runTask(previewSurvey(file.cloud, orientation), options)),
    keepsPreviousResult: true,
  });
  const survey = surveyQuery.data;
  const currentSurvey = surveyQuery.isPlaceholderData ? undefined : survey;

  const previewQuery = useTaskQuery({
    queryKey: ['scanImports', id, 'preview', orientation, baseChoice],
    run: currentSurvey && ((options) => runTask(previewScan(currentSurvey, baseChoice), options)),
    keepsPreviousResult: true,
  });
  const preview = previewQuery.data;

  function selectOrientation(newOrientation: ScanOrientation): void {
    setSelectedOrientation(newOrientation);
    setBaseChoice(DEFAULT_BASE_CHOICE);
  }

  /** A trunk index of the previous survey may not exist in the one being computed. */
  function correctBase(newBaseChoice: BaseChoice): void {
    if (currentSurvey) setBaseChoice(newBaseChoice);
  }

  const queries = [fileQuery, candidatesQuery, surveyQuery, previewQuery];
  const error = queries.find((query) => query.error)?.error;
  if (error) return { status: 'failed', error };
  if (candidates && !orientation) return { status: 'needsUnit', candidates, selectOrientation };
  if (orientation && survey && preview) {
    const review = {
      orientation,
      baseChoice,
      survey,
      preview: { ...preview, findings: limitFindings(preview.findings, method) },
      isUpdating: previewQuery.isPlaceholderData,
      correctOrientation: selectOrientation,
      invertScan: () => selectOrientation({ ...orientation, isInverted: !orientation.isInverted }),
      correctBase,
    };
    return { status: 'ready', review };
  }
  const progress = queries.reduce((total, query) => total + query.progress, 0) / queries.length;
  if (!file) return { status: 'reading', progress };
  return { status: survey ? 'measuring' : 'surveying', progress };
}
