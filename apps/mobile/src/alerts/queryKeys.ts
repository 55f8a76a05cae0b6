/** The prefix of every query on the `Alert`, `AlertEvent` and `AlertCheck` tables. */
export const ALERTS_KEY = ['alerts'];
