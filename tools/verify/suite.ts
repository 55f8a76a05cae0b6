export interface SuiteOptions {
  /** The folder or file to check. */
  path: string;
  /** Where to write per-case results, for suites that have them. */
  out?: string;
}

export interface SuiteResult {
  caseCount: number;
  /** One line for each figure that missed its limit. */
  misses: string[];
}

/** Each file in `suites/` exports one of these as `verify`, and prints its own figures. */
export type Suite = (options: SuiteOptions) => Promise<SuiteResult>;
