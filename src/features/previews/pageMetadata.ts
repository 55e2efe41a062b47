import { Parser } from 'htmlparser2';
import { collapseWhitespace, parseWebUrl, truncateGraphemes } from '../../shared/lib';
import type { FetchedPage } from '../../shared/ports';

const MAX_TEXT_LENGTH = 300;

export interface PageMetadata {
  title: string | null;
  description: string | null;
  imageUrl: string | null;
}

function readTags(html: string) {
  const metaTags = new Map<string, string>();
  const titles: string[] = [];
  let isInsideTitle = false;
  const parser = new Parser({
    onopentag(tagName, { property, name, content }) {
      isInsideTitle = tagName === 'title';
      if (isInsideTitle) titles.push('');
      const key = (property ?? name)?.toLowerCase();
      if (tagName === 'meta' && key && content?.trim() && !metaTags.has(key)) {
        metaTags.set(key, content);
      }
    },
    ontext(text) {
      if (isInsideTitle) titles[titles.length - 1] += text;
    },
    onclosetag() {
      isInsideTitle = false;
    },
  });
  parser.end(html);
  // Later <title> elements belong to inline SVG.
  return { metaTags, documentTitle: titles[0] };
}

function cleanText(text = ''): string | null {
  // U+FFFD means the page was decoded with the wrong charset.
  if (text.includes('\uFFFD')) return null;
  return truncateGraphemes(collapseWhitespace(text).trim(), MAX_TEXT_LENGTH) || null;
}

export function readPageMetadata({ html, url }: FetchedPage): PageMetadata {
  const { metaTags, documentTitle } = readTags(html);
  const imageReference = metaTags.get('og:image');
  return {
    title: cleanText(metaTags.get('og:title') ?? documentTitle),
    description: cleanText(metaTags.get('og:description') ?? metaTags.get('description')),
    imageUrl: imageReference ? (parseWebUrl(imageReference, url)?.href ?? null) : null,
  };
}
