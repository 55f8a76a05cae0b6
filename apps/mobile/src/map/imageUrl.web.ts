export function createImageUrl(png: Uint8Array): string {
  return URL.createObjectURL(new Blob([png.slice()], { type: 'image/png' }));
}

export function revokeImageUrl(url: string): void {
  URL.revokeObjectURL(url);
}
