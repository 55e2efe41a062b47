import { queryOptions } from '@tanstack/react-query';
import { queryKeys, type AppContext } from '../../shared/context';
import type { SqlExecutor } from '../../shared/db';
import { readPageMetadata, type PageMetadata } from './pageMetadata';

const RETRY_DELAY_MS = 24 * 60 * 60_000;
const NO_METADATA: PageMetadata = { title: null, description: null, imageUrl: null };

interface LinkPreview extends PageMetadata {
  url: string;
  fetchedAt: number;
  status: 'ok' | 'failed';
}

function findPreview(sql: SqlExecutor, url: string): Promise<LinkPreview | null> {
  return sql.selectOne(
    `SELECT url, title, description, image_url AS imageUrl, fetched_at AS fetchedAt, status
     FROM link_previews WHERE url = ?`,
    [url],
  );
}

/** Stores nothing if the last note with this link was deleted during the fetch. */
function savePreview(sql: SqlExecutor, preview: LinkPreview): Promise<void> {
  return sql.execute(
    `INSERT OR REPLACE INTO link_previews (url, title, description, image_url, fetched_at, status)
     SELECT link_url, ?, ?, ?, ?, ? FROM messages WHERE link_url = ? LIMIT 1`,
    [
      preview.title,
      preview.description,
      preview.imageUrl,
      preview.fetchedAt,
      preview.status,
      preview.url,
    ],
  );
}

async function loadPreview(
  { database, pageFetcher, clock }: AppContext,
  url: string,
): Promise<LinkPreview> {
  const cached = await database.read((sql) => findPreview(sql, url));
  if (cached && (cached.status === 'ok' || clock.now() - cached.fetchedAt < RETRY_DELAY_MS)) {
    return cached;
  }

  // Being offline is normal, so a failed fetch is recorded as a status and not logged.
  const metadata = await pageFetcher.fetchPage(url).then(readPageMetadata, () => NO_METADATA);
  const preview: LinkPreview = {
    ...metadata,
    url,
    fetchedAt: clock.now(),
    status: metadata.title ? 'ok' : 'failed',
  };
  await database.write((sql) => savePreview(sql, preview));
  return preview;
}

/** Views of the same URL share this query, and so share one request. */
export function createPreviewQuery(context: AppContext, url: string) {
  return queryOptions({
    queryKey: [...queryKeys.linkPreviews, url],
    queryFn: () => loadPreview(context, url),
    staleTime: (query) => (query.state.data?.status === 'ok' ? Infinity : 0),
  });
}
