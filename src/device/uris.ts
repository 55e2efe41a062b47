const FILE_SCHEME = 'file://';

/** Encodes each segment, because `encodeURI` leaves `#` and `?` in a file name unescaped. */
export function encodeFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns a plain path or a `content://` URI unchanged. */
export function decodeFileUri(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}
