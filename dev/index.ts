import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { reloadCalendarEvents } from '@/services/deviceCalendar/loadEvents';
import { createRuntime } from '@/services/runtime';

import { Root } from '../app/Root';
import { loadFonts, preventDialFlings, syncDocumentLanguage } from './browser/documentSetup';
import { DevPanelButton } from './panel/DevPanelButton';
import { seedData } from './sampleData/seedData';
import { createBrowserPlatform } from './standIns/browserPlatform';

const query = new URLSearchParams(location.search);
const deviceName = query.get('device') ?? 'a';
const platform = createBrowserPlatform(deviceName);
const isFirstLaunch = platform.keyValueStore.getAllKeys().length === 0;
Object.assign(globalThis, { standIns: platform });
const runtime = createRuntime(platform);

// A second device starts empty and receives its plans through sync.
if (isFirstLaunch)
  seedData(
    runtime,
    query.get('data') ?? (deviceName === 'a' ? 'sample' : 'empty'),
    Number(query.get('routines'))
  );

platform.calendar.subscribe(() => void reloadCalendarEvents(runtime));
loadFonts();
preventDialFlings();
syncDocumentLanguage(runtime);
registerRootComponent(() =>
  createElement(Root, { runtime }, createElement(DevPanelButton, { platform }))
);
