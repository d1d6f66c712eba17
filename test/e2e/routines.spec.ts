import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

test('creates both halves of the sleep starter', async ({ app }) => {
  await app.tapControl('Routines');
  await expect(app.getText('No routines yet')).toBeVisible();
  await app.tapControl('Sleep');
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await app.tapControl(weekday, 'checkbox');
  await app.tapControl('Split at midnight');
  await expect(app.getControl('Sleep 23:00–24:00 Saturday, Sunday')).toBeVisible();
  await expect(app.getControl('Sleep 00:00–07:00 Monday, Sunday')).toBeVisible();
});

test('requires a weekday', async ({ app }) => {
  await app.tapControl('Routines');
  await app.tapControl('Create');
  await app.fillFields({ Title: 'Coffee' });
  await expect(app.getText('Choose at least one day')).toBeVisible();
  await expect(app.getControl('Save')).toBeDisabled();
});

test.describe('with Coffee at 08:00 on weekdays', () => {
  test.beforeEach(({ app }) => app.addWeekdayRoutine('Coffee', '08:00'));

  async function applyNewStart(app, start) {
    await app.tapControl('Routines');
    await app.tapControl(/^Coffee .*Friday$/);
    await app.fillFields({ Start: start });
    await app.tapControl('Save');
    await app.tapControl('Apply to upcoming days');
    await app.submitSheet('Close');
  }

  test('acceptance check 6: routine expansion', async ({ app, page }) => {
    const filledDays = page.getByRole('button', { name: /, 1 item$/ });
    await app.tapControl('Calendar');
    await expect(filledDays).toHaveText(
      [7, 8, 11, 12, 13, 14, 15, 18, 19, 20, 21, 22, 25, 26, 27, 28, 29].map(String)
    );
    await app.tapControl('Next month');
    await expect(filledDays).toHaveText([1, 2, 3, 4, 5].map(String));
  });

  test('acceptance check 7: apply routine changes', async ({ app }) => {
    await app.selectWeekday('Friday');
    await app.tapDial('08:15');
    await expect(app.getControl('This day only', 'radio')).toBeChecked();
    await app.fillFields({ Start: '10:00' });
    await app.submitSheet();

    await applyNewStart(app, '08:30');
    await app.expectItems(['Coffee, 10:00–10:30, upcoming']);
    await app.selectWeekday('Thursday');
    await app.expectItems(['Coffee, 08:30–09:00, upcoming']);
  });

  test('returns a dragged instance to its routine on Undo', async ({ app }) => {
    await app.dragDial('08:15', 60);
    await expect(app.getText('Moved')).toBeVisible();
    await app.tapControl('Undo');
    await applyNewStart(app, '08:30');
    await app.expectItems(['Coffee, 08:30–09:00, upcoming']);
  });

  test('carries an edit from an instance over to its routine', async ({ app }) => {
    await app.tapDial('08:15');
    await app.fillFields({ Title: 'Tea' });
    await app.tapControl('Edit routine', 'radio');
    await app.tapControl('Save');
    await app.submitSheet('Apply to upcoming days');
    await app.selectWeekday('Friday');
    await app.expectItems(['Tea, 08:00–08:30, upcoming']);
  });

  test('lists a paused routine as paused', async ({ app }) => {
    await app.tapControl('Routines');
    await app.tapControl(/^Coffee .*Friday$/);
    await app.tapControl('Active', 'switch');
    await app.tapControl('Save');
    await expect(app.getControl(/^Coffee .* Paused$/)).toBeVisible();
  });

  test('says that a distant day is beyond the horizon', async ({ app }) => {
    await app.tapControl('Calendar');
    await app.swipeOver(app.getControl(/ 14 January/), -150, 0);
    await app.submitSheet(/ 15 February/);
    await expect(app.getText('Routines fill 30 days ahead')).toBeVisible();
  });
});
