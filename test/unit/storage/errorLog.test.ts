import { TimeoutError } from '@/lib/errors/TimeoutError';
import { exportErrorLog } from '@/services/errorReports';

import { addItem, createTestDevice } from '../../support/testDevice';

let device;
let logger;
beforeEach(() => {
  device = createTestDevice();
  logger = device.platform.logger;
});

it('exports the operation and the cause of an error', async () => {
  logger.logError('pullRecords', new TimeoutError(5));
  await exportErrorLog(device);
  expect(JSON.parse(device.platform.files.sharedFiles[0].content)).toMatchObject([
    { operation: 'pullRecords', name: 'TimeoutError', message: 'Call exceeded timeoutMs=5' }
  ]);
});

it('records a failed write', () => {
  device.platform.keyValueStore.shouldFailWrites = true;
  addItem(device, 'Run', '07:00');
  expect(JSON.parse(logger.readLog())).toMatchObject([{ operation: 'flushWrites' }]);
});

it.each([
  new Error('Could not schedule Dentist'),
  new SyntaxError('Unexpected token in {"title":"Dentist'),
  new TypeError("Cannot read property 'Dentist' of undefined"),
  new Error('Note:\n  at Dentist 10:30'),
  'Dentist'
])("leaves the user's text out of %s", (error) => {
  logger.logError('refillAlerts', error);
  expect(logger.readLog()).not.toContain('Dentist');
});

it('keeps the latest 50 entries', () => {
  for (let index = 0; index < 60; index++) logger.logError(`operation${index}`, new Error());
  const entries = JSON.parse(logger.readLog());
  expect([entries.length, entries[0].operation]).toEqual([50, 'operation10']);
});
