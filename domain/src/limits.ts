/** Lengths count code points. */
export const LIMITS = {
  text: 500,
  longText: 5000,
  comment: 2000,
  name: 120,
  label: 500,
  photosPerRecord: 10,
  photoBytes: 2 * 1024 * 1024,
  photoEdgePx: 2048,
  futureToleranceMs: 5 * 60_000,
  jsonBodyBytes: 2 * 1024 * 1024,
  fieldsPerForm: 200,
  optionsPerField: 200,
  unitLevels: 20,
  pageRows: 200,
  passwordMin: 10,
  passwordMax: 200,
} as const;
