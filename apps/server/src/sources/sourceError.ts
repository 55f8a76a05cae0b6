export type SourceErrorCode =
  /** The source's URL is not set. */
  | 'unconfigured'
  /** The source has no data for this part of the world. */
  | 'out_of_coverage'
  /** The fetch was still running at the request's deadline. */
  | 'pending'
  /** This instance's queue for the source is full, or the request timed out in it. */
  | 'overloaded'
  | 'timeout'
  /** The connection failed, or closed before the end of the body. */
  | 'network_error'
  /** A 429, or the back-off period after one. */
  | 'rate_limited'
  /** Any other 4xx. */
  | 'rejected'
  /** A 5xx, or an error reported in the body of a 200. */
  | 'server_error'
  | 'empty'
  | 'too_large'
  | 'malformed';

/** A source gave no usable response. Contains no URL or body text, so it is safe to log. */
export class SourceError extends Error {
  constructor(
    readonly code: SourceErrorCode,
    readonly status?: number,
  ) {
    super(`Source request failed: ${code}`);
  }
}
