/** A page that is being reloaded can hold on to its lock for a moment. */
const HANDOVER_MS = 3000;

/** Only one tab can open the database. The lock is held until this one closes. */
export function becomeSoleUser(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('fellglow-database', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}
