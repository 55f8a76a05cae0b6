export const ORIGIN_STYLE = { position: 'absolute', left: 0, top: 0 } as const;

/** Moved outside the viewport, because a transparent view would still receive touches. */
export const HIDDEN_STYLE = { opacity: 0, transform: [{ translateX: -10_000 }] };
