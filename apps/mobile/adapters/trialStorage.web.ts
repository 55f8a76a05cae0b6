export const trialStorage = localStorage;
