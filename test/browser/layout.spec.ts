import { getMediaPath } from './driver';
import { expect, expectAccessible, test } from './fixtures';

/** Stands in for the system font size, which a browser does not apply to React Native text. */
function doubleTextSize(page) {
  return page.evaluate(() => {
    for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
      for (const property of ['fontSize', 'lineHeight']) {
        const pixels = parseFloat(style?.[property]);
        // Titles (16/26) are capped at 125%, and emoji buttons (24/32) do not scale.
        const scale =
          { fontSize: { 16: 1.25, 24: 1 }, lineHeight: { 26: 1.25, 32: 1 } }[property][pixels] ?? 2;
        if (pixels) style[property] = `${pixels * scale}px`;
      }
    }
  });
}

function listClippedControls(page) {
  return page
    .getByRole('button')
    .or(page.getByRole('textbox'))
    .or(page.getByRole('menuitem'))
    .or(page.getByRole('checkbox'))
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.getBoundingClientRect().left < 0 ||
            element.getBoundingClientRect().right > innerWidth,
        )
        .map((element) => element.ariaLabel ?? element.textContent),
    );
}

const VARIANTS = [
  { width: 320, colorScheme: 'light', textPercent: 100 },
  { width: 430, colorScheme: 'dark', textPercent: 100 },
  { width: 320, colorScheme: 'dark', textPercent: 200 },
  { width: 430, colorScheme: 'light', textPercent: 200 },
];

for (const { width, colorScheme, textPercent } of VARIANTS) {
  test.describe(`${width} wide, ${colorScheme}, ${textPercent}% text`, () => {
    test.use({ viewport: { width, height: 2 * width }, colorScheme });

    test('every screen fits and is accessible', async ({ app, page }, testInfo) => {
      test.slow();
      async function checkScreen(name) {
        await expectAccessible(page);
        expect(await listClippedControls(page), name).toEqual([]);
        await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      }

      await app.loadSamples('showcase');
      if (textPercent === 200) await doubleTextSize(page);
      await checkScreen('chat-list');
      await app.pressButton('New chat');
      await app.pressButton('Save');
      await checkScreen('chat-editor');
      await page.keyboard.press('Escape');

      await app.openChat('Groceries');
      await checkScreen('chat');
      await app.runNoteAction('Saturday market', 'Set reminder');
      await checkScreen('reminder-picker');
      await page.keyboard.press('Escape');
      await app.openMenu(app.getNote('Saturday market'));
      await checkScreen('menu');
      await app.chooseMenuItem('Delete');
      await checkScreen('confirmation');
      await app.pressButton('Cancel');
      await app.pressButton('Photo front.jpg');
      await checkScreen('viewer');
      await app.pressButton('Back');
      await app.pressButton('Back');

      await app.openChat('Work');
      await app.holdMicrophoneUntil('0:02');
      await checkScreen('recording');
      await page.mouse.up();
      await app.getButton('Play').waitFor();
      await app.runNoteAction('stand-ups', 'Reply');
      await app.attachFiles('File', [getMediaPath('clip.webm'), getMediaPath('tone.mp3')]);
      await expect(app.getButton('Send')).toBeEnabled();
      await checkScreen('composer');
      await app.pressButton('Search');
      await app.getField('Search notes').fill('the');
      await checkScreen('search');
      await app.pressButton('Back');
      await app.pressButton('Back');

      await app.setPhoneState({ notificationsAllowed: false, paletteName: 'purple' });
      await app.pressButton('Reminders');
      await checkScreen('reminders');
      await app.pressButton('Back');
      await app.pressButton('Settings');
      await checkScreen('settings');
      await app.pressButton(/^About/);
      await checkScreen('about');
    });
  });
}
