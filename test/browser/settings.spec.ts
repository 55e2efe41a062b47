import { createDriver, getMediaPath } from './driver';
import { expect, test } from './fixtures';

test('the chosen theme survives a reload', async ({ app, page }) => {
  await app.pressButton('Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Jotback' })).toHaveCSS(
    'color',
    'rgb(207, 235, 216)',
  );
});

test('dynamic colour appears, switched on, only on a phone with a palette', async ({
  app,
  page,
}) => {
  await app.pressButton('Settings');
  await expect(page.getByRole('switch')).toHaveText(['Send crash reports']);
  await app.setPhoneState({ paletteName: 'purple' });
  await expect(page.getByRole('switch', { name: 'Dynamic colour' })).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(33, 0, 93)',
  );
});

async function readAllNotes(app) {
  const texts = [];
  for (const name of ['Groceries', 'Work', 'Ideas', 'Lisbon', 'Reading']) {
    await app.openChat(name);
    await app
      .getNote(name === 'Work' ? 'Shorter stand-ups' : '')
      .first()
      .waitFor();
    texts.push(await app.getNote('').allTextContents());
    await app.pressButton('Back');
  }
  return texts;
}

test('a backup restores everything into an empty app', async ({ app, page, browser }) => {
  await app.loadSamples('showcase');
  const expectedNotes = await readAllNotes(app);
  await app.pressButton('Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Export backup'),
  ]);

  const newPage = await browser.newPage();
  const newApp = createDriver(newPage);
  await newPage.goto(process.env.JOTBACK_URL);
  await newApp.pressButton('Settings');
  await newApp.chooseFiles(() => newApp.pressButton('Restore backup'), await download.path());
  await expect(newPage.getByText('Added 5 chats, 11 notes and 6 files.')).toBeVisible();
  await newApp.pressButton('OK');
  await newApp.pressButton('Back');
  expect(await readAllNotes(newApp)).toEqual(expectedNotes);
  await newApp.openChat('Reading');
  await expect(newApp.getNote('').locator('img').first()).toHaveJSProperty('naturalWidth', 400);
  await newPage.close();
});

test('a file that is not a backup is refused with the cause', async ({ app, page }) => {
  await app.pressButton('Settings');
  await app.chooseFiles(() => app.pressButton('Restore backup'), getMediaPath('photo.jpg'));
  await expect(page.getByRole('dialog', { name: 'Not restored' })).toContainText(
    'isn’t a ZIP backup',
  );
});
