import type { PageFetcher } from '../../src/shared/ports';
import { useSimulator } from '../simulator';

const KNOWN_PAGES: Record<string, { title: string; description: string }> = {
  'https://example.org/standups': {
    title: 'Shorter stand-ups',
    description: 'Five habits that keep the meeting under ten minutes.',
  },
};

/** A browser may not read other sites, so every URL gets a canned page and no request is made. */
export const pageFetcher: PageFetcher = {
  async fetchPage(url) {
    if (useSimulator.getState().isOffline) throw new Error('Network is unreachable');
    const { title, description } = KNOWN_PAGES[url] ?? {
      title: `A page on ${encodeURIComponent(new URL(url).hostname)}`,
      description: 'This canned page stands in for the real one.',
    };
    const html = `<html lang="en"><title>${title}</title>
      <meta property="og:title" content="${title}">
      <meta property="og:description" content="${description}">
      <body style="font-family: sans-serif"><h1>${title}</h1><p>${description}</p>`;
    return { url, html };
  },
};
