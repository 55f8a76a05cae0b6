export const switchStorage = localStorage;
