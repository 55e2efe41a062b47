import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.openNewChat());

test('a draft and its reply target survive a reload', async ({ app, page }) => {
  await app.sendNote('Parent');
  await app.runNoteAction('Parent', 'Reply');
  await app.getField('Note').pressSequentially('call the vet');
  await app.pressButton('Back');
  await expect(app.getChatRow('Work')).toContainText('Draft: call the vet');
  await page.reload();
  await app.openChat('Work');
  await expect(app.getField('Note')).toHaveValue('call the vet');
  await expect(app.getButton('Stop replying')).toBeVisible();
});

test('a double tap on Send sends once', async ({ app }) => {
  await app.getField('Note').fill('once');
  await app.getButton('Send').dblclick();
  await app.getNote('once').waitFor();
  await app.sendNote('next');
  await expect(app.getNote('once')).toHaveCount(1);
});

test('an over-long note is refused and not cut', async ({ app, page }) => {
  await app.getField('Note').fill('a'.repeat(10_001));
  await expect(page.getByRole('alert')).toContainText('10,001/10,000');
  await expect(app.getButton('Send')).toBeDisabled();
  await expect(app.getField('Note')).toHaveValue('a'.repeat(10_001));
});

test('Bold applies to the selection', async ({ app, page }) => {
  await app.getField('Note').fill('oatmilk');
  for (let count = 0; count < 4; count += 1) await page.keyboard.press('Shift+ArrowLeft');
  await app.pressButton('Bold');
  await app.pressButton('Send');
  await expect(app.getNote('oatmilk').getByText('milk', { exact: true })).toHaveCSS(
    'font-weight',
    '700',
  );
});

test('Italic at the caret applies to what is typed next', async ({ app, page }) => {
  await app.getField('Note').pressSequentially('is ');
  await app.pressButton('Italic');
  await page.keyboard.type('still');
  await app.pressButton('Italic');
  await page.keyboard.type(' here');
  await app.pressButton('Send');
  await expect(app.getNote('is still here').getByText('still', { exact: true })).toHaveCSS(
    'font-style',
    'italic',
  );
});

test('Enter continues a checklist and ends it on an empty item', async ({ app, page }) => {
  await app.getField('Note').click();
  await app.pressButton('Checklist');
  await page.keyboard.type('tea\nrice\n\ndone');
  await expect(app.getField('Note')).toHaveValue('[ ] tea\n[ ] rice\ndone');
});

test('an edit marks the note and leaves the draft', async ({ app }) => {
  await app.sendNote('old');
  await app.getField('Note').fill('unsent');
  await app.runNoteAction('old', 'Edit');
  await expect(app.getField('Note')).toHaveValue('old');
  await app.getField('Note').fill('new');
  await app.pressButton('Send');
  await expect(app.getNote('new')).toContainText('edited');
  await expect(app.getField('Note')).toHaveValue('unsent');
});

test('Back closes a menu, then the edit', async ({ app, page }) => {
  await app.sendNote('note');
  await app.runNoteAction('note', 'Edit');
  await app.openMenu(app.getNote('note'));
  await page.keyboard.press('Escape');
  await expect(app.getField('Note')).toHaveValue('note');
  await page.keyboard.press('Escape');
  await expect(app.getField('Note')).toHaveValue('');
});

test('leaving a changed edit asks first', async ({ app, page }) => {
  await app.sendNote('note');
  await app.runNoteAction('note', 'Edit');
  await app.getField('Note').fill('changed');
  await app.pressButton('Stop editing');
  await expect(page.getByRole('dialog')).toContainText('Discard changes?');
});

test('a full disk keeps the text and says so', async ({ app, page }) => {
  await app.getField('Note').fill('important');
  await app.setPhoneState({ isDiskFull: true });
  await app.pressButton('Send');
  await expect(page.getByRole('alert')).toContainText('Not enough storage');
  await expect(app.getField('Note')).toHaveValue('important');
});

test('text typed on a full disk is still there after leaving the chat', async ({ app }) => {
  await app.setPhoneState({ isDiskFull: true });
  await app.getField('Note').fill('important');
  await app.pressButton('Back');
  await app.openChat('Work');
  await expect(app.getField('Note')).toHaveValue('important');
});

test('the field shrinks so that its buttons stay in view above a tall keyboard', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 240 });
  await app.getField('Note').fill('line\n'.repeat(20));
  await expect(app.getButton('Checklist')).toBeInViewport({ ratio: 1 });
  await expect(app.getField('Note')).toBeInViewport({ ratio: 1 });
});

test('typing straight after Send loses no keystroke', async ({ app, page }) => {
  await app.getField('Note').fill('first');
  await app.pressButton('Send');
  await page.keyboard.type('second');
  await app.getNote('first').waitFor();
  await expect(app.getField('Note')).toHaveValue('second');
});
