import { useState } from 'react';

import { limitFindings } from '@/domain/capture/limitFindings';
import { guessOrientation } from '@/domain/pointCloud/normalise/guessOrientation';
import { DEFAULT_BASE_CHOICE, type BaseChoice } from '@/domain/pointCloud/normalise/normaliseScan';
import type { ScanOrientation } from '@/domain/pointCloud/normalise/orientation';
import {
  previewScan,
  previewSurvey,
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
  correctBase(baseChoice: BaseChoice): void;
}

interface ScanImport {
  /** Null until the first preview is ready. */
  review: ScanReview | null;
  stage: 'reading' | 'surveying' | 'measuring';
  progress: number;
  error: Error | null;
}

const CAPTURE_ORIENTATION: ScanOrientation = { upAxis: 'z', unit: 'm' };

/** Reads a source and previews it. A correction repeats only the stages that depend on it. */
export function useScanImport({ id, method, readCloud }: ScanSource): ScanImport {
  const [correctedOrientation, setCorrectedOrientation] = useState<ScanOrientation | null>(null);
  const [baseChoice, setBaseChoice] = useState(DEFAULT_BASE_CHOICE);

  const fileQuery = useTaskQuery({
    queryKey: ['scanImports', id],
    async run(options) {
      const { cloud, isInFeet } = await readCloud(options);
      return {
        cloud,
        orientation: method === 'import' ? guessOrientation(cloud, isInFeet) : CAPTURE_ORIENTATION,
      };
    },
  });
  const file = fileQuery.data;
  const orientation = correctedOrientation ?? file?.orientation;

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

  function correctOrientation(newOrientation: ScanOrientation): void {
    setCorrectedOrientation(newOrientation);
    setBaseChoice(DEFAULT_BASE_CHOICE);
  }

  const corrections = { baseChoice, correctOrientation, correctBase: setBaseChoice };
  const laterStage = survey ? 'measuring' : 'surveying';
  return {
    review:
      orientation && survey && preview
        ? {
            ...corrections,
            orientation,
            survey,
            preview: { ...preview, findings: limitFindings(preview.findings, method) },
            isUpdating: previewQuery.isPlaceholderData,
          }
        : null,
    stage: file ? laterStage : 'reading',
    progress: (fileQuery.progress + surveyQuery.progress + previewQuery.progress) / 3,
    error: fileQuery.error ?? surveyQuery.error ?? previewQuery.error,
  };
}
