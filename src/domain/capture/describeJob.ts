import type { Scan, ScanJob } from '@/domain/records';
import { SCAN_ERROR_TEXTS } from '@/domain/scan/describeScanError';

import type { JobStatus } from './jobStatus';
import { MAX_PHOTO_COUNT } from './photoSet';

export type JobAction =
  'continuePhotos' | 'takeNewPhotos' | 'correctScale' | 'retryUpload' | 'retryJob' | 'review';

export interface JobDescription {
  title: string;
  message: string;
  action?: JobAction;
}

type FailureReason = NonNullable<ScanJob['failureReason']>;

const CARRY_ON = 'Carry on with the other steps meanwhile.';

const STATUS_DESCRIPTIONS: Record<Exclude<JobStatus, 'failed'>, JobDescription> = {
  unfinished: {
    title: 'Your photos are saved',
    message: 'Close the ring and give its scale, and the model can be built.',
    action: 'continuePhotos',
  },
  waitingForSignal: {
    title: 'Saved until you have signal',
    message: `The model is built on the server, so this continues by itself once you are online. ${CARRY_ON}`,
  },
  uploading: {
    title: 'Sending to the server',
    message: `Keep Windfirm open on the phone that is sending. ${CARRY_ON}`,
  },
  uploadFailed: {
    title: 'The upload did not finish',
    message: 'Everything is safe on this phone. Try again where the signal is better.',
    action: 'retryUpload',
  },
  queued: { title: 'Waiting for its turn', message: `The server has everything. ${CARRY_ON}` },
  building: { title: 'Building the model', message: `This takes a few minutes. ${CARRY_ON}` },
  ready: {
    title: 'The model is ready',
    message: 'Nothing changes until you accept it, and outlines that you edited stay as they are.',
    action: 'review',
  },
};

const FAILURE_DESCRIPTIONS: Record<FailureReason, JobDescription> = {
  photosDoNotMatch: {
    title: 'The photos do not join up',
    message:
      'Photograph one trunk in even light. Move only half a step between photos, and hold still for each.',
    action: 'takeNewPhotos',
  },
  incompleteRing: {
    title: 'The photos do not go right round',
    message:
      'The unseen side could hide a cavity, so there is no outline. Carry on from the last photo until you are back at the first.',
    action: 'continuePhotos',
  },
  trunkNotFound: {
    title: 'No trunk was found',
    message:
      'Clear shoots and ivy, and keep the ground at its foot and the bark at head height in every photo.',
    action: 'takeNewPhotos',
  },
  implausibleScale: {
    title: 'The scale does not fit the photos',
    message: 'Check the figure and its unit. Girth is the length round the trunk, not across it.',
    action: 'correctScale',
  },
  unreadableFile: {
    title: 'A photo is damaged',
    message: 'The server could not open it. Take the photos again.',
    action: 'takeNewPhotos',
  },
  tooLarge: {
    title: 'The photos are too large',
    message: 'The server could not take one of them. Take the photos again.',
    action: 'takeNewPhotos',
  },
  timeout: {
    title: 'The model took too long',
    message: 'The server may have been busy. Nothing has to be sent again.',
    action: 'retryJob',
  },
  internalError: {
    title: 'The server had a problem',
    message: 'It was nothing that you did, and nothing has to be sent again.',
    action: 'retryJob',
  },
};

const FULL_INCOMPLETE_RING: JobDescription = {
  title: FAILURE_DESCRIPTIONS.incompleteRing.title,
  message:
    'The set is full, so take it again in longer steps, until you are back at the first photo.',
  action: 'takeNewPhotos',
};

const LAZ_FAILURE_DESCRIPTIONS: Record<FailureReason, JobDescription> = {
  ...FAILURE_DESCRIPTIONS,
  unreadableFile: {
    title: 'This file is damaged',
    message: 'The server could not unpack it. Export the scan again, as LAZ, LAS or PLY.',
  },
  tooLarge: SCAN_ERROR_TEXTS.tooManyPoints,
};

export function describeJob({ photoSet, job }: Scan, status: JobStatus): JobDescription {
  if (status !== 'failed') return STATUS_DESCRIPTIONS[status];
  const reason = job?.failureReason ?? 'internalError';
  if (!photoSet) return LAZ_FAILURE_DESCRIPTIONS[reason];
  const isSetFull = photoSet.photos.length === MAX_PHOTO_COUNT;
  if (reason === 'incompleteRing' && isSetFull) return FULL_INCOMPLETE_RING;
  return FAILURE_DESCRIPTIONS[reason];
}
