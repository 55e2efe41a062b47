import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { getMediaPath } from './driver';
import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.openNewChat());

test('the tray survives a reload, without what was removed from it', async ({ app, page }) => {
  await app.attachFiles('File', [getMediaPath('photo.jpg'), getMediaPath('tone.mp3')]);
  await expect(app.getButton('Send')).toBeEnabled();
  await app.pressButton('Remove photo.jpg');
  await expect(app.getButton('Remove photo.jpg')).toBeHidden();
  await page.reload();
  await app.openChat('Work');
  await expect(app.getButton(/^Remove/)).toHaveAccessibleName('Remove tone.mp3');
});

test('a file over 500 MB is refused by name', async ({ app, page }, testInfo) => {
  const filePath = testInfo.outputPath('huge.bin');
  writeFileSync(filePath, '');
  truncateSync(filePath, 501 * 1024 * 1024);
  await app.attachFiles('File', filePath);
  await expect(page.getByRole('alert')).toContainText('File too large: “huge.bin”');
});

test('a refused camera links to settings', async ({ app }) => {
  await app.setPhoneState({ cameraAllowed: false });
  await app.pressButton('Attach');
  await app.chooseMenuItem('Take photo');
  await app.pressButton('Open settings');
  expect(await app.readPhoneState('openedSettingsPage')).toBe('app');
});

test('a tap opens a file under its own name', async ({ app }) => {
  await app.attachFiles('File', {
    name: 'Счёт #2 100%.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(2048),
  });
  await app.sendNote('');
  await app.pressButton('Счёт #2 100%.pdf 2 KB');
  await expect
    .poll(async () => (await app.readPhoneState('lastShare'))?.files[0].path)
    .toMatch(/\/Счёт #2 100%\.pdf$/);
});

test('missing files show placeholders', async ({ app, page }) => {
  await app.attachFiles('File', [getMediaPath('photo.jpg'), getMediaPath('tone.mp3')]);
  await app.sendNote('');
  await page.evaluate(() => simulator.files.remove('/data/attachments'));
  await page.reload();
  await app.openChat('Work');
  await expect(app.getNote('')).toContainText(/No preview.*File unavailable/);
});

test('a video shows its length and plays in the viewer', async ({ app, page }) => {
  await app.attachFiles('Record video', getMediaPath('clip.webm'));
  await app.sendNote('');
  await app.getNote('').getByText('0:04', { exact: true }).click();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});

test.describe('in the viewer', () => {
  test.beforeEach(async ({ app }) => {
    await app.attachFiles('Gallery', getMediaPath('photo.jpg'));
    await app.sendNote('');
    await app.pressButton('Photo photo.jpg');
  });

  test('a double tap zooms', async ({ page }) => {
    await page.getByLabel('photo.jpg', { exact: true }).waitFor();
    await page.getByTestId('gallery').dblclick({ delay: 30 });
    await expect
      .poll(async () => (await page.getByLabel('photo.jpg', { exact: true }).boundingBox()).width)
      .toBeGreaterThan(780);
  });

  test('deleting the only attachment deletes the note, and says so first', async ({
    app,
    page,
  }) => {
    await app.pressButton('Delete attachment');
    await expect(page.getByRole('dialog')).toContainText('the note will be deleted too');
    await app.pressButton('Delete');
    await expect(page.getByText('Nothing here yet')).toBeVisible();
  });
});

test('a note with 200 photos mounts only the visible ones', async ({ app, page }) => {
  test.slow();
  const buffer = readFileSync(getMediaPath('photo.jpg'));
  await app.attachFiles(
    'Gallery',
    Array.from({ length: 200 }, (_, index) => ({
      name: `${index + 1}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await expect(app.getButton('Send')).toBeEnabled({ timeout: 240_000 });
  await app.sendNote('');
  await expect(app.getNote('+196').locator('img')).toHaveCount(4);

  await app.pressButton('Photo 4.jpg +196');
  await page.getByTestId('gallery').hover({ position: { x: 340, y: 300 } });
  await page.mouse.down();
  await page.mouse.move(20, 356, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('5/200')).toBeVisible();
  expect(await page.getByTestId('gallery').locator('img').count()).toBeLessThanOrEqual(4);
});

test('one audio plays at a time', async ({ app }) => {
  await app.attachFiles('File', [getMediaPath('tone.mp3'), getMediaPath('tone.mp3')]);
  await app.sendNote('');
  const playButtons = app.getButton(/^(Play|Pause)$/);
  await playButtons.first().click();
  await playButtons.last().click();
  await expect(playButtons.last()).toHaveAccessibleName('Pause');
  await expect(playButtons.first()).toHaveAccessibleName('Play');
});

test('a tap on the bar seeks paused audio', async ({ app, page }) => {
  await app.attachFiles('File', getMediaPath('tone.mp3'));
  await app.sendNote('');
  await app.pressButton('Play');
  await app.pressButton('Pause');
  await page.getByRole('slider').click();
  await expect(app.getNote('').getByText('0:04', { exact: true })).toBeVisible();
});

test('sliding left cancels a recording', async ({ app, page }) => {
  await app.holdMicrophoneUntil('0:02');
  await page.mouse.move(150, 740, { steps: 8 });
  await expect(page.getByRole('timer')).toBeHidden();
  await page.mouse.up();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('a short tap on the microphone hints at holding', async ({ app, page }) => {
  await app.pressButton('Record voice note');
  await expect(page.getByRole('alert')).toContainText('Hold to record');
});

test('a refused microphone explains itself', async ({ app, page }) => {
  await app.setPhoneState({ microphoneAllowed: false });
  await app.getButton('Record voice note').click({ delay: 800 });
  await expect(page.getByRole('alert')).toContainText(/microphone permission.*Open settings/);
});

test('a capture that cannot be attached is offered to the save dialog', async ({ app, page }) => {
  await app.setPhoneState({ isDiskFull: true });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.attachFiles('Take photo', getMediaPath('photo.jpg')),
  ]);
  expect(readFileSync(await download.path())).toEqual(readFileSync(getMediaPath('photo.jpg')));
});
