import { readdirSync, readFileSync } from 'node:fs';

export function readCatalog(language) {
  const directory = `src/i18n/locales/${language}`;
  const files = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')));
  return Object.assign({}, ...files);
}

/** Converts a catalog text with `%{count}` to a pattern that matches any count. */
function buildCountPattern(template) {
  return new RegExp(`^${template.replace(/[+()]/g, '\\$&').replace('%{count}', '\\d+')}$`);
}

/** Opens every screen of the sample week in turn and calls `inspectScreen` with its name. */
export async function visitEveryScreen(app, language, inspectScreen) {
  const text = readCatalog(language);
  const stepsByChipScreen = {
    anytimeActions: [text.anytime.itemName.replace('%{title}', 'Buy stamps')],
    anytime: [buildCountPattern(text.anytime.showAll)]
  };
  const stepsByScreen = {
    newItem: [text.home.add],
    moreOptions: [text.home.add, text.item.more],
    repeat: [text.home.add, new RegExp(`^${text.repeat.title}`)],
    routineInstance: [/^Lunch/],
    taskActions: [app.center],
    leftovers: [buildCountPattern(text.leftovers.chip)],
    event: [/^Client call/],
    dayNote: [/Bring the blue folder/],
    calendar: [text.calendar.title],
    routines: [text.routines.title],
    daysOff: [text.routines.title, text.daysOff.title],
    routineEditor: [text.routines.title, /^Lunch/],
    settings: [text.settings.title],
    privacy: [text.settings.title, text.about.privacy],
    licenses: [text.settings.title, text.about.licenses],
    paywall: [text.settings.title, new RegExp(`^${text.paywall.access}`)]
  };

  await app.openApp('', '2027-01-07T11:18:00Z');
  await app.tapControl(text.settings.title);
  await app.tapControl(text.deviceCalendar.show, 'switch');
  await app.submitSheet(text.common.close);
  await inspectScreen('dial');

  // Where the list shows, it replaces the Anytime chips.
  if (await app.page.getByTestId('day-list').isHidden())
    Object.assign(stepsByScreen, stepsByChipScreen);

  for (const [screenName, steps] of Object.entries(stepsByScreen)) {
    for (const step of steps) await (step === app.center ? step : app.getControl(step)).tap();
    await app.waitForAnimations();
    await inspectScreen(screenName);

    for (let remainingCount = steps.length; remainingCount > 0; remainingCount--)
      await app.page.keyboard.press('Escape');
    await app.waitForSheetsToClose();
  }
}
