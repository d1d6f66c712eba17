import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

test('acceptance check 1: create a task', async ({ app }) => {
  await expect(app.center).toContainText('Swipe up to plan');
  await app.swipeOver(app.dial, 0, -160);
  await app.fillFields({ Title: 'Run', Start: '07:00', End: '07:45' });
  await app.submitSheet();
  await app.reloadApp();
  await app.expectItems(['Run, 07:00–07:45, upcoming']);
});

test('acceptance check 2: reject an invalid task', async ({ app }) => {
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Run', Start: '07:00', End: '06:00' });
  await expect(app.getControl('Split at midnight')).toBeVisible();
  await expect(app.getText('End must be after start')).toBeVisible();
  await expect(app.getControl('Save')).toBeDisabled();
});

test('acceptance check 3: switch kind', async ({ app }) => {
  await app.addItems('Run 7:00-7:45');
  await app.tapDial('07:20');
  await app.tapControl('Reminder', 'radio');
  await app.submitSheet();
  await app.expectItems(['Run, 07:00, upcoming']);
});

for (const [fields, message] of [
  [{ Title: '   ' }, 'Enter a title'],
  [{ Title: 'x'.repeat(61) }, 'A title can have up to 60 characters'],
  [{ Title: 'Run', Start: '07:00', End: '07:04' }, 'A task lasts at least 5 minutes']
]) {
  test(`disables Save with "${message}"`, async ({ app }) => {
    await app.tapControl('Add');
    await app.fillFields(fields);
    await expect(app.getText(message)).toBeVisible();
    await expect(app.getControl('Save')).toBeDisabled();
  });
}

test('keeps the duration when the start moves', async ({ app }) => {
  await app.tapControl('Add');
  await app.tapControl('2 h', 'radio');
  await app.fillFields({ Start: '14:15' });
  await expect(app.getField('End')).toHaveValue('16:15');
});

test('splits a task at midnight in one tap', async ({ app }) => {
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Sleep', Start: '23:00', End: '07:00' });
  await app.submitSheet('Split at midnight');
  await app.expectItems(['Sleep, 23:00–07:00, upcoming']);
});

test('edits a whole split task from its second half', async ({ app }) => {
  await app.addItems('Sleep 11pm-7am');
  await app.selectWeekday('Friday');
  await app.tapDial('03:00');
  await expect(app.getText('8 h · next day')).toBeVisible();
  await app.fillFields({ Start: '23:30' });
  await app.submitSheet();
  await app.selectWeekday('Thursday');
  await app.expectItems(['Sleep, 23:30–07:00, upcoming']);
});

test('sets up daily medication in five taps', async ({ app }) => {
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Meds 8am' });
  await app.tapControl('Reminder', 'radio');
  await app.tapControl(/^Repeat/);
  await app.tapControl('Every day', 'radio');
  await app.submitSheet();
  await app.selectWeekday('Saturday');
  await app.expectItems(['Meds, 08:00, upcoming']);
});

test('reverts the Repeat page on Close', async ({ app }) => {
  await app.tapControl('Add');
  await app.tapControl(/^Repeat/);
  await app.tapControl('Shift cycle', 'radio');
  await app.tapControl('Close');
  await expect(app.getControl(/^Repeat/)).toContainText('Never');
});

test('makes a task Anytime', async ({ app }) => {
  await app.addItems('Buy stamps 9:00');
  await app.tapDial('09:15');
  await app.tapControl('Anytime', 'radio');
  await app.submitSheet();
  await app.expectItems([]);
  await expect(app.getControl('Buy stamps, anytime')).toBeVisible();
});

test('moves an item to a day chosen in the picker', async ({ app }) => {
  await app.addItems('Run 7:00-7:45');
  await app.tapDial('07:20');
  await app.tapControl('More');
  await app.tapControl('Thu 7 Jan');
  await app.tapControl(/^Saturday,? 9 January/);
  await app.submitSheet();
  await app.expectItems([]);
  await app.selectWeekday('Saturday');
  await app.expectItems(['Run, 07:00–07:45, upcoming']);
});

test('deletes after a confirmation, and undoes it', async ({ app }) => {
  await app.addItems('Run 7:00-7:45');
  await app.tapDial('07:20');
  await app.tapControl('Delete');
  await expect(app.getText('Delete “Run”?')).toBeVisible();
  await app.submitSheet('Delete');
  await app.expectItems([]);
  await app.tapControl('Undo');
  await app.expectItems(['Run, 07:00–07:45, upcoming']);
});

test('asks before it discards a changed time', async ({ app }) => {
  await app.tapControl('Add');
  await app.fillFields({ Start: '09:00' });
  await app.tapControl('Close');
  await app.tapControl('Keep editing');
  await expect(app.getField('Start')).toHaveValue('09:00');
});

test('saves once on a double tap', async ({ app }) => {
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Run 7:00' });
  await app.getControl('Save').dblclick();
  await app.expectItems(['Run, 07:00–07:30, upcoming']);
});

test('closes on a swipe down', async ({ app }) => {
  await app.tapControl('Add');
  await app.swipeOver(app.getControl('Type', 'radiogroup'), 0, 300);
  await app.waitForSheetsToClose();
});
