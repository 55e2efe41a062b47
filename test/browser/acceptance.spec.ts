import dayjs from 'dayjs';
import { copyFileSync, rmSync } from 'node:fs';
import { getMediaPath } from './driver';
import { expect, test } from './fixtures';

test('a new chat is listed with its emoji and colour, and opens with the composer', async ({
  app,
  page,
}) => {
  await expect(page.getByText('Create your first chat')).toBeVisible();
  await app.createChat('Work');
  await expect(page.getByTestId('chat-badge')).toHaveText('💼');
  await expect(page.getByTestId('chat-badge')).toHaveCSS('background-color', 'rgb(59, 130, 246)');
  await app.openChat('Work');
  await expect(app.getButton('Record voice note')).toBeVisible();
});

test.describe('in a chat', () => {
  test.beforeEach(({ app }) => app.openNewChat());

  test('a ticked item stays ticked after a restart', async ({ app, page }) => {
    await app.sendNote('[ ] Milk\n[ ] Eggs');
    await page.getByRole('checkbox', { name: 'Milk' }).click();
    await expect(app.getNote('Milk')).toContainText('1/2');
    await page.reload();
    await app.openChat('Work');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveText('Milk');
  });

  test('whitespace alone cannot be sent', async ({ app }) => {
    await app.getField('Note').fill('  \n ');
    await expect(app.getButton('Send')).toBeDisabled();
  });

  test('a photo outlives its original', async ({ app, page }, testInfo) => {
    const originalPath = testInfo.outputPath('photo.jpg');
    copyFileSync(getMediaPath('photo.jpg'), originalPath);
    await app.attachFiles('Gallery', originalPath);
    await app.sendNote('');
    rmSync(originalPath);
    await page.reload();
    await app.openChat('Work');
    // The original is 2400 wide: the timeline loads only its thumbnail.
    await expect(app.getNote('').locator('img')).toHaveJSProperty('naturalWidth', 800);
  });

  test('holding the microphone for 3 seconds sends a voice note that plays', async ({
    app,
    page,
  }) => {
    await app.holdMicrophoneUntil('0:03');
    await page.mouse.up();
    await expect(app.getNote('').getByText(/^0:0[34]$/)).toBeVisible();
    await app.pressButton('Play');
    await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  });

  test('a reply says that its parent was deleted', async ({ app }) => {
    await app.sendNote('Note A');
    await app.runNoteAction('Note A', 'Reply');
    await app.sendNote('Note B');
    await app.runNoteAction(/^Note A\d/, 'Delete');
    await app.pressButton('Delete');
    await expect(app.getNote('')).toHaveText([/^Original note deletedNote B/]);
  });

  test('the pinned strip shows the newer pin first and jumps to it', async ({ app }) => {
    for (const text of ['Older', 'Newer']) {
      await app.sendNote(text);
      await app.runNoteAction(text, 'Pin');
    }
    await app.sendNote('filler\n'.repeat(60));
    await expect(app.getNote('Newer')).not.toBeInViewport();
    expect(await app.pressToJump('Pinned 1/2, Newer')).toMatch(/^Newer/);
    await expect(app.getNote('Newer')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Pinned 2/2, Older')).toBeVisible();
  });

  test('a reminder that comes due while the app is closed opens its note', async ({
    app,
    page,
  }) => {
    await app.sendNote('Call the **vet**');
    await app.runNoteAction('vet', 'Set reminder');
    await app.pressButton('Pick date and time');
    await page
      .getByLabel('Date and time')
      .fill(dayjs().add(2, 'minutes').format('YYYY-MM-DDTHH:mm'));
    await app.pressButton('Set reminder');
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.goto('about:blank');
    await page.clock.setSystemTime(dayjs().add(3, 'minutes').toDate());
    await page.goto(process.env.JOTBACK_URL);
    expect(await app.pressToJump('💼 Work Call the vet')).toMatch(/^Call the vet/);
  });

  test('no reminder is set without notification permission', async ({ app, page }) => {
    await app.setPhoneState({ notificationsAllowed: false });
    await app.sendNote('Call the vet');
    await app.runNoteAction('vet', 'Set reminder');
    await app.pressButton(/^In 1 hour/);
    await expect(page.getByRole('alert')).toContainText('Reminders need notification permission');
    await expect(app.getButton('Open settings')).toBeVisible();
    await expect(page.getByTestId('reminder')).toHaveCount(0);
  });

  test('search finds one note among three chats and scrolls to it', async ({ app, page }) => {
    await app.sendNote('Buy Milk');
    await app.sendNote('filler\n'.repeat(60));
    for (const name of ['Home', 'Ideas']) {
      await app.pressButton('Back');
      await app.openNewChat(name);
      await app.sendNote(`A note in ${name}`);
    }
    await app.pressButton('Back');
    await app.pressButton('Search');
    await app.getField('Search notes').fill('milk');
    await expect(page.getByTestId('search-match')).toHaveText(['Milk']);
    await page.getByTestId('search-result').click();
    await expect(app.getNote('Buy Milk')).toBeInViewport({ ratio: 1 });
  });

  test('Share hands over both the text and the photo', async ({ app }) => {
    await app.attachFiles('Gallery', getMediaPath('photo.jpg'));
    await app.sendNote('This **one**');
    await app.runNoteAction('This one', 'Share');
    await expect
      .poll(() => app.readPhoneState('lastShare'))
      .toEqual({
        action: 'share',
        text: 'This one',
        files: [{ path: expect.stringMatching(/\/photo\.jpg$/), mimeType: 'image/jpeg' }],
      });
  });

  test('a link sent offline gets its preview a day later', async ({ app, page }) => {
    await app.setPhoneState({ isOffline: true });
    await app.sendNote('https://example.org/standups');
    await expect(page.getByRole('link')).toHaveText('https://example.org/standups');
    await expect(page.getByRole('alert').or(page.getByText('Shorter stand-ups'))).toHaveCount(0);
    await app.pressButton('Back');
    await app.setPhoneState({ isOffline: false });
    await app.advanceMinutes(24 * 60);
    await app.openChat('Work');
    await expect(app.getNote('')).toContainText('Shorter stand-ups');
  });
});
