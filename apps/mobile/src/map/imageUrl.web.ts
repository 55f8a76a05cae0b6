export function createImageUrl(png: ArrayBuffer): string {
  return URL.createObjectURL(new Blob([png], { type: 'image/png' }));
}

export function revokeImageUrl(url: string): void {
  URL.revokeObjectURL(url);
}
