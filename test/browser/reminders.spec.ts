import { expect, test } from './fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.openNewChat();
  await app.sendNote('a < b & <i>c</i>');
  await app.runNoteAction('a < b', 'Set reminder');
  await app.pressButton(/^In 1 hour/);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the bubble shows that its reminder fired, while on screen', async ({ app }) => {
  await expect(app.getButton(/^Actions, has a reminder/)).toBeVisible();
  await app.advanceMinutes(60);
  await expect(app.getButton(/^Actions, reminder fired/)).toBeVisible();
});

test('a tap on another screen opens the note, with the chat list behind it', async ({ app }) => {
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await app.advanceMinutes(60);
  expect(await app.pressToJump('💼 Work a < b & <i>c</i>')).toMatch(/^a < b/);
  await app.pressButton('Back');
  await expect(app.getChatRow('Work')).toBeVisible();
});

test('a snoozed notification returns 10 minutes later', async ({ app, page }) => {
  await app.advanceMinutes(60);
  await app.pressButton('Snooze 10 min');
  await expect(app.getButton(/^Actions, has a reminder/)).toBeVisible();
  await app.advanceMinutes(10);
  await expect(page.getByTestId('notification')).toHaveCount(1);
});

test('exact alarms are offered once', async ({ app, page }) => {
  await app.setPhoneState({ exactAlarmsAllowed: false });
  await app.runNoteAction('a < b', 'Set reminder');
  await app.pressButton(/^Tomorrow/);
  await expect(page.getByRole('dialog')).toContainText('Reminders can arrive late');
  await app.pressButton('Not now');
  await app.runNoteAction('a < b', 'Set reminder');
  await app.pressButton(/^In 1 hour/);
  await app.sendNote('nothing blocks the composer');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('on the Reminders screen', () => {
  test.beforeEach(async ({ app }) => {
    await app.pressButton('Back');
    await app.pressButton('Reminders');
  });

  test('a tap opens the note', async ({ app, page }) => {
    await page.getByTestId('reminder-row').click();
    await expect(app.getNote('a < b')).toBeInViewport();
  });

  test('a reminder can be removed', async ({ app, page }) => {
    await app.pressButton('Change reminder');
    await app.pressButton(/^Remove reminder/);
    await expect(page.getByText('No reminders')).toBeVisible();
    await expect.poll(() => app.readPhoneState('pendingNotifications')).toEqual([]);
  });

  test('it says when notifications have been switched off', async ({ app, page }) => {
    await app.setPhoneState({ notificationsAllowed: false });
    await expect(page.getByRole('alert')).toContainText(/Notifications are off.*Open settings/);
  });
});
