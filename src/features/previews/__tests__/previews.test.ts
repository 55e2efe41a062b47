import { QueryClient } from '@tanstack/react-query';
import { createPreviewQuery } from '..';
import { createChat, createTestContext, selectRows } from '../../../../test/support/testContext';
import { deleteNote, sendNote } from '../../notes';
import { readPageMetadata } from '../pageMetadata';

const PAGE_URL = 'https://example.org/blog/post/';
const DAY_MS = 86_400_000;

it.each([
  ['<title>Tea &amp; Tom&#039;s &#x1F375;</title>', { title: "Tea & Tom's 🍵" }],
  ['<title>\n  Plain\n title</title><svg><title>icon</title></svg>', { title: 'Plain title' }],
  ['<title>Plain</title><META PROPERTY="og:title" content="Graph">', { title: 'Graph' }],
  [
    "<meta content='../img/c.png' property='og:image'>",
    { imageUrl: 'https://example.org/blog/img/c.png' },
  ],
  ['<meta property="og:image" content="file:///data/jotback.db">', { imageUrl: null }],
  ['<meta property="og:image" content="http://[">', { imageUrl: null }],
  ['<title>Caf\uFFFD</title>', { title: null }],
])('reads %j as %j', (html, expected) => {
  expect(readPageMetadata({ url: PAGE_URL, html })).toMatchObject(expected);
});

describe('the cache', () => {
  let context;
  let messageId;
  let fetchPage;

  const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const viewLink = (client = createClient()) =>
    client.fetchQuery(createPreviewQuery(context, PAGE_URL));

  beforeEach(async () => {
    fetchPage = jest.fn(async (url) => ({ url, html: '<title>Tea</title>' }));
    context = { ...(await createTestContext()), pageFetcher: { fetchPage } };
    messageId = await sendNote(context, await createChat(context), `See ${PAGE_URL}`);
  });

  it('fetches a page once', async () => {
    await viewLink();
    context.clock.advance(30 * DAY_MS);
    expect(await viewLink()).toMatchObject({ status: 'ok', title: 'Tea' });
    expect(fetchPage).toHaveBeenCalledTimes(1);
  });

  it('shares one request between simultaneous views', async () => {
    const client = createClient();
    await Promise.all([viewLink(client), viewLink(client)]);
    expect(fetchPage).toHaveBeenCalledTimes(1);
  });

  it.each([
    [DAY_MS - 1, 'failed'],
    [DAY_MS, 'ok'],
  ])('%i ms after a failure, a view gives "%s"', async (elapsedMs, status) => {
    const client = createClient();
    fetchPage.mockRejectedValueOnce(new Error('Offline'));
    await viewLink(client);
    context.clock.advance(elapsedMs);
    expect(await viewLink(client)).toMatchObject({ status });
  });

  it('drops the preview with the last note that links to it', async () => {
    await viewLink();
    await deleteNote(context, messageId);
    expect(await selectRows(context, 'SELECT * FROM link_previews')).toEqual([]);
  });
});
