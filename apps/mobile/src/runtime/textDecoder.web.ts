// Browsers decode every encoding.
export {};
