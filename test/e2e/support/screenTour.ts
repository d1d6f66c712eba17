import { readFileSync } from 'node:fs';

/** Opens every screen of the sample week in turn and calls `inspectScreen` with its name. */
export async function visitEveryScreen(app, language, inspectScreen) {
  const text = JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));
  const stepsByScreen = {
    newItem: [text.dial.add],
    routineInstance: [/^Lunch/],
    taskActions: [/^Deep work.*4[12]/],
    dayNote: [/^Bring the blue folder/],
    calendar: [text.calendar.title],
    routines: [text.routines.title],
    routineEditor: [text.routines.title, /^Lunch/],
    settings: [text.settings.title],
    privacy: [text.settings.title, text.about.privacy],
    licenses: [text.settings.title, text.about.licenses],
    paywall: [text.settings.title, new RegExp(`^${text.paywall.currentPlan}`)]
  };

  await app.openApp('', '2027-01-07T11:18:00Z');
  await inspectScreen('dial');

  for (const [screenName, steps] of Object.entries(stepsByScreen)) {
    for (const buttonName of steps) await app.tapControl(buttonName);

    // A trial tap waits until the sheet has stopped moving.
    await app.getControl(text.common.close).tap({ trial: true });
    await app.page.waitForFunction(() => !document.querySelector('div[style*="opacity: 0"]'));
    await inspectScreen(screenName);

    for (let remainingCount = steps.length; remainingCount > 0; remainingCount--)
      await app.page.keyboard.press('Escape');
    await app.waitForSheetsToClose();
  }
}
