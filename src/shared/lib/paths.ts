export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Includes the dot. Returns an empty string unless the extension is short and alphanumeric. */
export function getExtension(fileName: string): string {
  return /.(\.[a-z0-9]{1,10})$/i.exec(fileName)?.[1] ?? '';
}
