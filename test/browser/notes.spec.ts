import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.openNewChat());

test('five quick taps toggle an item once, on screen and on disk', async ({ app, page }) => {
  await app.sendNote('[ ] eggs');
  await page.getByRole('checkbox').click({ clickCount: 5 });
  await app.sendNote('written after the ticks');
  await expect(page.getByRole('checkbox')).toBeChecked();
  await page.reload();
  await expect(app.getChatRow('Work')).toBeVisible();
  await app.openChat('Work');
  await expect(page.getByRole('checkbox')).toBeChecked();
});

test('a tick that cannot be saved rolls back with a message', async ({ app, page }) => {
  await app.sendNote('[ ] eggs');
  await app.setPhoneState({ isDiskFull: true });
  await page.getByRole('checkbox').click();
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('Remove ticked can be undone', async ({ app, page }) => {
  await app.sendNote('[x] eggs\n[ ] tea');
  await app.runNoteAction('tea', 'Remove ticked');
  await expect(page.getByRole('checkbox')).toHaveText(['tea']);
  await app.pressButton('Undo');
  await expect(page.getByRole('checkbox')).toHaveText(['eggs', 'tea']);
});

test('Copy gives plain text with checkboxes', async ({ app }) => {
  await app.sendNote('**Shop** 2*3*4\n- [X] eggs\n[] tea');
  await app.runNoteAction('Shop', 'Copy');
  expect(await app.readPhoneState('clipboardText')).toBe('Shop 2*3*4\n[x] eggs\n[ ] tea');
});

test('only the Hebrew note runs right to left', async ({ app }) => {
  await app.sendNote('לקנות 2 כבלי USB!');
  await app.sendNote('Buy cables');
  await expect(app.getNote('').getByText('USB')).toHaveCSS('direction', 'rtl');
  await expect(app.getNote('').getByText('Buy cables')).toHaveCSS('direction', 'ltr');
});

test('a swipe starts a reply', async ({ app, page }) => {
  await app.sendNote('Swipe this note');
  const { x, y, width } = await app.getNote('Swipe').boundingBox();
  await page.mouse.move(x + width - 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + width - 120, y + 10, { steps: 10 });
  await page.mouse.up();
  await expect(app.getButton('Stop replying')).toBeVisible();
});

test('a quote jumps to its parent', async ({ app }) => {
  await app.sendNote('Parent');
  await app.runNoteAction('Parent', 'Reply');
  await app.sendNote('Child');
  expect(await app.pressToJump('Parent')).toMatch(/^Parent\d/);
});

test('day separators follow the clock past midnight', async ({ app, page }) => {
  await app.sendNote('first');
  await app.advanceMinutes(24 * 60);
  await app.sendNote('second');
  await expect(page.getByTestId('timeline').getByRole('heading')).toHaveText([
    'Today',
    'Yesterday',
  ]);
});

test('a link opens in the app, unchanged', async ({ app, page }) => {
  await app.sendNote('https://example.org/a%20b');
  await page.getByRole('link').click();
  await expect(page.getByRole('heading')).toHaveText('example.org');
  await expect(page.locator('iframe')).toHaveAttribute('title', 'https://example.org/a%20b');
});

test('the browser says when a page fails to load', async ({ app, page }) => {
  await app.setPhoneState({ isOffline: true });
  await app.sendNote('https://example.org/');
  await page.getByRole('link').click();
  await expect(page.getByText('The page didn’t load')).toBeVisible();
});

test('search from a chat is limited to that chat until the filter is changed', async ({
  app,
  page,
}) => {
  await app.sendNote('Café');
  await app.pressButton('Back');
  await app.openNewChat('Home');
  await app.pressButton('Search');
  await app.getField('Search notes').fill('cafe');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await page.getByRole('radio', { name: 'All chats' }).click();
  await expect(page.getByTestId('search-result')).toContainText('Work');
});
