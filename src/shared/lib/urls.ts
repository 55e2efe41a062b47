export function isWebUrl(url: string): boolean {
  return /^https?:\/\/\S/i.test(url);
}

/** Returns null for a malformed URL and for every scheme but http(s). */
export function parseWebUrl(reference: string, baseUrl?: string): URL | null {
  try {
    const url = new URL(reference, baseUrl);
    return isWebUrl(url.href) ? url : null;
  } catch {
    return null;
  }
}

/** Release builds block cleartext traffic on both platforms. */
export function upgradeToHttps(url: string): string {
  return url.replace(/^http:/i, 'https:');
}
