import { expect, test } from './fixtures';

const MAX_MOUNTED_NOTES = 78;

/** Scrolls in steps, and returns how far a visible note ever strayed from the step. */
function measureScrollDrift(page, stepPixels, stepCount) {
  return page.getByTestId('timeline').evaluate(
    async (list, [step, count]) => {
      let maxDrift = 0;
      for (let index = 0; index < count; index += 1) {
        const note = [...list.querySelectorAll('[data-testid=note]')].find(
          (element) => element.getBoundingClientRect().top < 500,
        );
        const startTop = note.getBoundingClientRect().top;
        const startOffset = list.scrollTop;
        list.scrollTop += step;
        const scrolledPixels = list.scrollTop - startOffset;
        await new Promise((resolve) => setTimeout(resolve, 80));
        maxDrift = Math.max(
          maxDrift,
          Math.abs(note.getBoundingClientRect().top - startTop - scrolledPixels),
        );
      }
      return maxDrift;
    },
    [stepPixels, stepCount],
  );
}

async function openJournal(app, noteCount) {
  // Offline, no link preview arrives to change a bubble's height.
  await app.setPhoneState({ isOffline: true });
  await app.loadSamples({ noteCount, chatCount: 1 });
  await app.openChat('Journal');
}

async function jumpToFirstNote(app) {
  expect(await app.pressToJump(/^Pinned 1\//)).toMatch(/^The very first note/);
  await expect(app.getNote(/^The very first note\d/)).toBeInViewport({
    ratio: 1,
  });
}

test('a jump lands on a note 50,000 back', async ({ app }) => {
  test.setTimeout(600_000);
  await openJournal(app, 50_001);
  await jumpToFirstNote(app);
  expect(await app.getNote('').count()).toBeLessThanOrEqual(MAX_MOUNTED_NOTES);
});

test.describe('in a long chat', () => {
  test.beforeEach(({ app }) => openJournal(app, 600));

  test('older pages load with no visible jump and a bounded row count', async ({ app, page }) => {
    expect(await measureScrollDrift(page, 150, 120)).toBeLessThanOrEqual(1);
    expect(await app.getNote('').count()).toBe(MAX_MOUNTED_NOTES);
  });

  test('newer pages load with no visible jump', async ({ app, page }) => {
    await jumpToFirstNote(app);
    expect(await measureScrollDrift(page, -150, 120)).toBeLessThanOrEqual(1);
    await expect(app.getNote('The very first note')).toHaveCount(0);
  });

  test('a leap to the end of the loaded notes adds one page and holds its position', async ({
    app,
    page,
  }) => {
    await jumpToFirstNote(app);
    const lastLoadedText = await app.getNote('').first().textContent();
    const noteCount = await app.getNote('').count();
    await page.getByTestId('timeline').evaluate((list) => (list.scrollTop = 0));
    await expect(app.getNote('')).not.toHaveCount(noteCount);
    await expect(app.getNote(lastLoadedText)).toBeInViewport();
  });

  test('the button returns to the newest note', async ({ app }) => {
    const newestText = await app.getNote('').first().textContent();
    await jumpToFirstNote(app);
    await app.pressButton('Jump to newest');
    await expect(app.getNote(newestText)).toBeInViewport();
  });

  test('sending from far back shows the new note', async ({ app }) => {
    await jumpToFirstNote(app);
    await app.getField('Note').fill('Fresh note');
    await app.pressButton('Send');
    await expect(app.getNote('Fresh note')).toBeInViewport({ ratio: 1 });
  });
});

test('a chat of one-line notes fills a tall screen and reaches its first note', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 430, height: 960 });
  await app.openNewChat();
  for (let index = 0; index < 14; index += 1) {
    await app.getField('Note').fill(`note ${index}.`);
    await app.pressButton('Send');
    await expect(app.getNote(`note ${index}.`)).toBeInViewport({ ratio: 1 });
  }
  await expect(app.getNote('note 0.')).toBeAttached();
});
