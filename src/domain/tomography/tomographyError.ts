export type TomographyProblem =
  | { code: 'fileTooLarge'; sizeBytes: number }
  | { code: 'emptyFile' }
  | { code: 'notText' }
  | { code: 'missingColumns'; columnNames: string[] }
  | { code: 'noRows' }
  | { code: 'invalidQuotes'; rowNumber: number }
  | { code: 'tooManyValues'; rowNumber: number }
  | { code: 'invalidNumber'; rowNumber: number; columnName: string; cell: string }
  | { code: 'velocityOutOfRange'; rowNumber: number; cell: string }
  | { code: 'missingReading'; rowNumber: number }
  | { code: 'noArea'; pointCount: number }
  | { code: 'sizeMismatch'; tomogramDiameterCm: number; outlineDiameterCm: number };

export class TomographyError extends Error {
  readonly problem: TomographyProblem;

  constructor(problem: TomographyProblem) {
    super(`Tomography file not recognised: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
