import MarkdownIt from 'markdown-it';
import { canCloseSpan, canOpenSpan, readDelimiterRun } from './delimiters';

export type InlineStyle = 'strikethrough' | 'bold' | 'italic' | 'monospace';

export interface Span {
  /** Equals the source from `sourceStart`, character for character. */
  text: string;
  styles: InlineStyle[];
  /** True when the text is an http(s) URL. */
  isLink: boolean;
  sourceStart: number;
}

const STYLE_BY_TAG: Record<string, InlineStyle> = {
  strong: 'bold',
  em: 'italic',
  s: 'strikethrough',
};
const URL_CANDIDATE = /https?:\/\/[^\s\u2060，。、；！？）」]+/gi;

const parser = new MarkdownIt('zero').enable(['emphasis', 'strikethrough', 'backticks']);

/** Each range ends at the URL's last ASCII letter or digit, so a marker after it can close. */
function findUrlRanges(source: string) {
  return [...source.matchAll(/https?:\/\/[^\s\u2060]*[a-z0-9]/gi)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

parser.inline.State = class extends parser.inline.State {
  private readonly urlRanges = findUrlRanges(this.src);

  override scanDelims(start: number, canSplitWord: boolean) {
    const { length } = super.scanDelims(start, canSplitWord);
    const isInsideUrl = this.urlRanges.some((range) => range.start < start && start < range.end);
    const run = readDelimiterRun(this.src, start, length);
    return {
      length,
      can_open: !isInsideUrl && canOpenSpan(run),
      can_close: !isInsideUrl && canCloseSpan(run),
    };
  }
};

/** markdown-it's own linkify rule is off because it percent-decodes the link's text. */
function splitLinks(span: Span): Span[] {
  const spans: Span[] = [];
  let offset = 0;
  const appendUntil = (end: number, isLink: boolean) => {
    const text = span.text.slice(offset, end);
    if (text) spans.push({ ...span, text, isLink, sourceStart: span.sourceStart + offset });
    offset = end;
  };
  for (const candidate of span.text.matchAll(URL_CANDIDATE)) {
    const link = parser.linkify.matchAtStart(candidate[0]);
    if (!link) continue;
    appendUntil(candidate.index, false);
    appendUntil(candidate.index + link.raw.length, true);
  }
  appendUntil(span.text.length, false);
  return spans;
}

/** Parses one line. Styles never continue onto the next line. */
export function parseInline(line: string): Span[] {
  const spans: Span[] = [];
  const openStyles: InlineStyle[] = [];
  let offset = 0;

  for (const token of parser.parseInline(line, {})[0]?.children ?? []) {
    const style = STYLE_BY_TAG[token.tag];
    if (style) {
      if (token.nesting === 1) openStyles.push(style);
      else openStyles.pop();
      offset += token.markup.length;
    } else if (token.type === 'code_inline') {
      // The parser strips one padding space from each end of a code span.
      const isPadded =
        !line.startsWith(token.markup, offset + token.markup.length + token.content.length) ||
        token.content.endsWith('`');
      const markerLength = token.markup.length + (isPadded ? 1 : 0);
      const styles: InlineStyle[] = [...openStyles, 'monospace'];
      spans.push({
        text: token.content,
        styles,
        isLink: false,
        sourceStart: offset + markerLength,
      });
      offset += token.content.length + 2 * markerLength;
    } else {
      for (const { 0: text, index } of token.content.matchAll(/[^\u2060]+/g)) {
        const span = { text, styles: [...openStyles], isLink: false, sourceStart: offset + index };
        spans.push(...splitLinks(span));
      }
      offset += token.content.length;
    }
  }
  return spans;
}

export function joinSpanText(spans: { text: string }[]): string {
  return spans.map((span) => span.text).join('');
}
