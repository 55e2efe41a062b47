import axios, { type AxiosProgressEvent } from 'axios';
import type { FetchedPage, PageFetcher } from '../../shared/ports';
import { upgradeToHttps } from '../../shared/lib';

const TIMEOUT_MS = 8000;
const MAX_PAGE_BYTES = 200 * 1024;
const HTML_CONTENT_TYPE = /^(text\/html|application\/xhtml\+xml)\b/i;

const REQUEST_HEADERS = {
  Accept: 'text/html,application/xhtml+xml',
  Range: `bytes=0-${MAX_PAGE_BYTES - 1}`,
  // A range of a compressed body is a truncated stream, which the client may fail to decode.
  'Accept-Encoding': 'identity',
};

interface PageResponse {
  url: string;
  status: number;
  contentType: string;
  text: string;
}

function readResponse(request: XMLHttpRequest): PageResponse {
  return {
    url: request.responseURL,
    status: request.status,
    contentType: request.getResponseHeader('Content-Type') ?? '',
    text: request.responseText,
  };
}

async function downloadPage(url: string): Promise<PageResponse> {
  const controller = new AbortController();
  // axios's `timeout` measures only idle time on iOS.
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  let partialResponse: PageResponse | undefined;

  // The XHR adapter ignores `maxContentLength`, and a server can ignore `Range`.
  function limitDownload({ loaded, event }: AxiosProgressEvent): void {
    const response = readResponse(event.target);
    if (loaded >= MAX_PAGE_BYTES || !HTML_CONTENT_TYPE.test(response.contentType)) {
      // Saved first, because aborting clears the request's response.
      partialResponse ??= response;
      controller.abort();
    }
  }

  try {
    const { request } = await axios.get(url, {
      adapter: 'xhr',
      responseType: 'text',
      headers: REQUEST_HEADERS,
      withCredentials: false,
      signal: controller.signal,
      onDownloadProgress: limitDownload,
    });
    return readResponse(request);
  } catch (error) {
    if (partialResponse) {
      return partialResponse;
    }
    throw axios.isCancel(error) ? new Error(`Request timed out after ${TIMEOUT_MS} ms`) : error;
  } finally {
    clearTimeout(timer);
  }
}

async function fetchPage(url: string): Promise<FetchedPage> {
  const response = await downloadPage(upgradeToHttps(url));
  if (response.status !== 200 && response.status !== 206) {
    throw new Error(`Expected status 200 or 206, received ${response.status}`);
  }
  if (!HTML_CONTENT_TYPE.test(response.contentType)) {
    throw new Error(`Expected an HTML Content-Type, received "${response.contentType}"`);
  }
  // Progress events are throttled, so the download can overshoot the limit.
  return { url: response.url, html: response.text.slice(0, MAX_PAGE_BYTES) };
}

export const pageFetcher: PageFetcher = { fetchPage };
