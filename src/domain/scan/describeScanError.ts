import { formatNumber } from '@/domain/numbers';
import { MAX_FILE_SIZE_MB, MAX_POINT_COUNT } from '@/domain/pointCloud/formats/limits';
import { ScanError, type ScanErrorCode } from '@/domain/pointCloud/scanError';

interface ScanErrorText {
  title: string;
  message: string;
}

const CROP_ADVICE = 'Crop it to one tree, or thin it, in your scanning software.';

export const SCAN_ERROR_TEXTS: Record<ScanErrorCode, ScanErrorText> = {
  fileTooLarge: {
    title: 'This file is too large',
    message: `A scan can be up to ${MAX_FILE_SIZE_MB} MB. ${CROP_ADVICE}`,
  },
  tooManyPoints: {
    title: 'This scan has too many points',
    message: `A scan can have up to ${formatNumber(MAX_POINT_COUNT)} points. ${CROP_ADVICE}`,
  },
  tooFewPoints: {
    title: 'This scan is almost empty',
    message: 'It has too few points to show a tree. Export the whole point cloud.',
  },
  implausibleSize: {
    title: 'This scan isn’t the size of a tree',
    message: 'It may be damaged or unscaled. Export it again at its true size.',
  },
  unknownFormat: {
    title: 'This is not a scan file',
    message:
      'Choose a PLY, LAS or LAZ file, or a plain text file with x, y and z on each line and no thousands separators.',
  },
  compressedLas: {
    title: 'This is a compressed LAZ file',
    message:
      'The server unpacks it once you have signal, and you check it afterwards. To open it now, save it as LAS or PLY.',
  },
  invalidHeader: {
    title: 'This file’s layout can’t be read',
    message:
      'Its header is damaged or has unusual fields. Export the scan again with only x, y, z and colour.',
  },
  truncated: {
    title: 'This file is incomplete',
    message: 'It ends before its last point. Copy or download it again.',
  },
  invalidRow: {
    title: 'A line could not be read',
    message:
      'Every line needs a number for each of x, y and z. Correct it or export the scan again.',
  },
};

export function describeScanError(error: unknown): ScanErrorText {
  if (!(error instanceof ScanError)) {
    return {
      title: 'This file could not be opened',
      message: 'Check that it has finished downloading to this phone, then choose it again.',
    };
  }
  const text = SCAN_ERROR_TEXTS[error.code];
  return error.lineNumber === null
    ? text
    : { ...text, title: `Line ${formatNumber(error.lineNumber)} could not be read` };
}
