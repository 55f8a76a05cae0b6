import { z } from 'zod';

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** The HTTP status of each error code. Clients must tolerate codes that a later server adds. */
export const ERROR_STATUS = {
  invalid_request: 400,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  ai_budget_spent: 429,
  internal: 500,
  /** The source's URL is not set, so a retry cannot succeed. */
  source_unconfigured: 503,
  /** The fetch continues in the background. Retry after the `Retry-After` seconds. */
  source_pending: 503,
  source_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;
