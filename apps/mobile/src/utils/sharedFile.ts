interface NamedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
}

/** Text to be written out, or a file that exists: a `file:` address, or `data:` in a browser. */
export type SharedFile = NamedFile & ({ text: string } | { uri: string });

/** Names are made from the user's own, which may hold what a file system forbids. */
export function sanitizeFileName(name: string): string {
  return name.replace(/[\s/\\:*?"<>|#%]+/g, '-');
}
