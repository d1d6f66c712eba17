import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

async function expectFilledDays(app, expectedDates) {
  await app.tapControl('Calendar');
  await expect(app.page.getByRole('button', { name: /, [1-9] items?$/ })).toHaveText(
    expectedDates.map(String)
  );
}

test('lists the sleep starter as one row', async ({ app }) => {
  await app.tapControl('Routines');
  await expect(app.getText('No routines yet')).toBeVisible();
  await app.tapControl('Sleep');
  await app.tapControl(/^(Save|Split at midnight)$/);
  await expect(app.getControl(/^Sleep 23:00–07:00 .* Every day$/)).toBeVisible();
});

test('turns a new night shift into a rota of 4 on and 4 off', async ({ app }) => {
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Ward', Start: '19:00', End: '07:00' });
  await app.tapControl(/^Repeat/);
  await app.tapControl('Shift cycle', 'radio');
  await expect(app.getText('4 on, 4 off. Next: 7–10, 15–18 and 23–26 January.')).toBeVisible();
  await app.tapControl('Done');
  await app.submitSheet('Split at midnight');
  await expectFilledDays(app, [7, 8, 9, 10, 11, 15, 16, 17, 18, 19, 23, 24, 25, 26, 27, 31]);
});

test('lays an 8-day cycle out as two rows of four on a narrow phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  for (const name of ['Routines', 'Create']) await app.tapControl(name);
  await app.tapControl('Shift cycle', 'radio');
  const dayCircles = page.getByRole('checkbox', { name: /^Day \d$/ });
  await expect(dayCircles).toHaveCount(8);
  const leftEdges = await dayCircles.evaluateAll((circles) =>
    circles.map((circle) => circle.getBoundingClientRect().left)
  );
  expect(leftEdges.slice(4)).toEqual(leftEdges.slice(0, 4));
});

test('repeats in alternate weeks between From and Until', async ({ app }) => {
  await app.tapControl('Routines');
  await app.tapControl('Create');
  await app.fillFields({ Title: 'Art' });
  for (const weekday of ['Monday', 'Friday']) await app.tapControl(weekday, 'checkbox');
  await app.tapControl(/^How often/);
  await app.tapControl('Every 2 weeks', 'radio');
  for (const name of [/^From/, / 11 January/, /^Until/, / 27 January/, 'Save'])
    await app.tapControl(name);
  await expect(
    app.getControl(/^Art .* Every 2 weeks on Mon and Fri Next: Mon 11 Jan/)
  ).toBeVisible();
  await app.submitSheet('Close');
  await expectFilledDays(app, [11, 15, 25]);
});

test('repeats on the last Friday of the month', async ({ app }) => {
  await app.tapControl('Routines');
  await app.tapControl('Create');
  for (const name of ['Monthly', 'Day of the week', 'Friday']) await app.tapControl(name, 'radio');
  await app.tapControl(/^Which one/);
  await app.tapControl('Last', 'radio');
  await expect(
    app.getText('Monthly on the last Friday. Next: 29 January, 26 February and 26 March.')
  ).toBeVisible();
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
    await app.tapControl(/^Coffee .* Weekdays$/);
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

  test('lists a held-back time and applies it on request', async ({ app }) => {
    await app.tapControl('Routines');
    await app.tapControl(/^Coffee .* Weekdays$/);
    await app.fillFields({ Start: '09:00' });
    await app.tapControl('Save');
    await app.tapControl('Keep the next 30 days as they are');
    await expect(app.getText('From 7 February: 09:00–09:30')).toBeVisible();
    await app.tapControl('Apply now');
    await app.submitSheet('Close');
    await app.expectItems(['Coffee, 09:00–09:30, upcoming']);
  });

  test('says in the editor when a held-back time starts', async ({ app }) => {
    for (const name of ['Routines', /^Coffee .* Weekdays$/]) await app.tapControl(name);
    await app.fillFields({ Start: '09:00' });
    for (const name of ['Save', 'Keep the next 30 days as they are', /^Coffee .* Weekdays$/])
      await app.tapControl(name);
    await expect(app.getControl('Edit routine', 'dialog')).toContainText(
      'From 7 February: 09:00–09:30'
    );
  });

  test('offers to keep an edited day when the routine is deleted', async ({ app }) => {
    await app.tapDial('08:15');
    await app.fillFields({ Title: 'Tea' });
    await app.submitSheet();
    for (const name of ['Routines', /^Coffee .* Weekdays$/, 'Delete']) await app.tapControl(name);
    await expect(app.getControl('Keep 1 day you edited', 'switch')).toBeChecked();
    await app.tapControl('Delete');
    await expect(app.getControl('Routines', 'dialog')).toContainText('No routines yet');
    await app.submitSheet('Close');
    await app.expectItems(['Tea, 08:00–08:30, upcoming']);
  });

  test('takes a fortnight off across two months in five taps', async ({ app }) => {
    for (const name of ['Calendar', 'Days off', / 21 January/, / 3 February/, 'Save'])
      await app.tapControl(name);
    await expect(app.getControl('21 January–3 February 14 days')).toBeVisible();
    await expect(app.getControl(/ 21 January 2027, day off, 0 items$/)).toBeVisible();
  });

  test('removes days off through their chip', async ({ app }) => {
    for (const name of ['Calendar', 'Days off', / 7 January 2027/, / 8 January/, 'Save'])
      await app.tapControl(name);
    await expect(app.getControl('Calendar', 'dialog')).toBeVisible();
    await app.submitSheet('Close');
    await app.expectItems([]);
    await app.tapControl('Days off: 7–8 January');
    await app.submitSheet('Remove days off');
    await app.expectItems(['Coffee, 08:00–08:30, upcoming']);
  });

  test("leaves days off and skipped days out of the editor's next dates", async ({ app }) => {
    await app.tapControl('Coffee, 08:00–08:30, upcoming');
    await app.tapControl('Delete');
    await app.submitSheet('Delete');
    for (const name of ['Calendar', 'Days off', / 8 January/, / 11 January/, 'Save'])
      await app.tapControl(name);
    await expect(app.getControl('Calendar', 'dialog')).toBeVisible();
    await app.submitSheet('Close');
    await app.tapControl('Routines');
    await app.tapControl(/^Coffee .* Weekdays$/);
    await expect(app.getText('Weekdays. Next: 12–15, 18–22 and 25–29 January.')).toBeVisible();
  });

  test("leaves today out of the editor's next dates once it has started", async ({ app, page }) => {
    await page.clock.fastForward('03:00:00');
    for (const name of ['Routines', /^Coffee .* Weekdays$/]) await app.tapControl(name);
    await app.fillFields({ Start: '20:00' });
    await expect(app.getText('Weekdays. Next: 8, 11–15 and 18–22 January.')).toBeVisible();
  });

  test('gives a paused routine no next dates', async ({ app, page }) => {
    for (const name of ['Routines', /^Coffee .* Weekdays$/]) await app.tapControl(name);
    await expect(page.getByText(/^Weekdays\. Next:/)).toBeVisible();
    await app.tapControl('Active', 'switch');
    await expect(page.getByText(/^Weekdays\. Next:/)).toHaveCount(0);
  });

  test('lists a paused routine as paused', async ({ app }) => {
    await app.tapControl('Routines');
    await app.tapControl(/^Coffee .* Weekdays$/);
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
