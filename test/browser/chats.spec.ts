import { expect, test } from './fixtures';

test('the editor says what is wrong with each field', async ({ app, page }) => {
  await app.pressButton('New chat');
  await app.getField('Emoji').fill('a');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText([/Give the chat a name/, /Choose one emoji/]);
});

test('a second emoji replaces the first', async ({ app, page }) => {
  await app.pressButton('New chat');
  await app.getField('Emoji').fill('🇵🇹');
  await page.keyboard.press('End');
  await page.keyboard.insertText('👨‍👩‍👧');
  await expect(app.getField('Emoji')).toHaveValue('👨‍👩‍👧');
});

test.describe('with a chat', () => {
  test.beforeEach(({ app }) => app.createChat('Work'));

  test('it can be renamed', async ({ app }) => {
    await app.openMenu(app.getChatRow('Work'));
    await app.chooseMenuItem('Edit');
    await app.getField('Name').fill('Office');
    await app.pressButton('Save');
    await expect(app.getChatRow('Office')).toContainText('💼');
  });

  test('it is deleted after a confirmation', async ({ app, page }) => {
    await app.openMenu(app.getChatRow('Work'));
    await app.chooseMenuItem('Delete');
    await app.pressButton('Delete');
    await expect(page.getByText('Create your first chat')).toBeVisible();
  });

  test('a moved note takes its preview and pin count along', async ({ app }) => {
    await app.openNewChat('Home');
    await app.sendNote('Pay **rent**');
    await app.runNoteAction('rent', 'Pin');
    await app.runNoteAction('rent', 'Move to chat');
    await app.chooseMenuItem('Work');
    await app.pressButton('Back');
    await expect(app.getChatRow('(Work|Home)')).toHaveText([
      /Work.*Pay rent1$/,
      /HomeNo notes yet$/,
    ]);
  });
});
