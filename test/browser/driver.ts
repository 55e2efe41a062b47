import { expect } from '@playwright/test';
import path from 'node:path';

export const getMediaPath = (fileName) => path.resolve(__dirname, '../fixtures/media', fileName);

/** Operates the app as its owner would, through accessible roles and names. */
export function createDriver(page) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getField = (name) => page.getByRole('textbox', { name, exact: true });
  const getNote = (hasText) => page.getByTestId('note').filter({ hasText, visible: true });
  const getChatRow = (name) => getButton(new RegExp(`^${name},`));

  const driver = {
    getButton,
    getField,
    getNote,
    getChatRow,
    pressButton: (name) => getButton(name).click(),
    chooseMenuItem: (name) => page.getByRole('menuitem', { name, exact: true }).click(),

    async openMenu(locator) {
      await locator.hover({ position: { x: 6, y: 16 } });
      await page.mouse.down();
      await page.getByRole('menu').waitFor();
      await page.mouse.up();
    },
    async runNoteAction(noteText, action) {
      await driver.openMenu(getNote(noteText));
      await driver.chooseMenuItem(action);
    },
    async createChat(name) {
      await driver.pressButton('New chat');
      await getField('Name').fill(name);
      await getField('Emoji').fill('💼');
      await page.getByRole('radio', { name: 'Blue' }).click();
      await driver.pressButton('Save');
      await getChatRow(name).waitFor();
    },
    async openChat(name) {
      await getChatRow(name).click();
      await getField('Note').waitFor();
    },
    async openNewChat(name = 'Work') {
      await driver.createChat(name);
      await driver.openChat(name);
    },
    async sendNote(text) {
      const noteCount = await getNote('').count();
      await getField('Note').fill(text);
      await driver.pressButton('Send');
      await expect(getNote('')).toHaveCount(noteCount + 1);
    },
    async chooseFiles(openPicker, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(files);
    },
    async attachFiles(source, files) {
      await driver.pressButton('Attach');
      await driver.chooseFiles(() => driver.chooseMenuItem(source), files);
    },
    async holdMicrophoneUntil(timerText) {
      await getButton('Record voice note').hover();
      await page.mouse.down();
      await page.waitForFunction(
        (text) => document.querySelector('[role=timer]')?.textContent >= text,
        timerText,
      );
    },
    /** Resolves to the text of the note that the press highlights, which it does for only 1 s. */
    async pressToJump(name) {
      const [highlightedText] = await Promise.all([
        page.waitForFunction(
          () => document.querySelector('[data-testid=highlight]')?.parentElement.textContent,
        ),
        driver.pressButton(name),
      ]);
      return highlightedText.jsonValue();
    },
    async loadSamples(request) {
      await Promise.all([
        page.waitForEvent('load'),
        page.evaluate((value) => simulator.requestSamples(value), request),
      ]);
      await page.getByTestId('chat-badge').first().waitFor({ timeout: 900_000 });
    },
    setPhoneState: (state) =>
      page.evaluate((update) => {
        simulator.store.setState(update);
        simulator.emitLifecycle('foreground');
      }, state),
    readPhoneState: (key) => page.evaluate((name) => simulator.store.getState()[name], key),
    advanceMinutes: (minutes) =>
      page.evaluate((durationMs) => simulator.advanceClock(durationMs), minutes * 60_000),
  };
  return driver;
}
