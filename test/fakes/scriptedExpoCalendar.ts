import { DateTime } from 'luxon';
import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';
const OWNER_ACCOUNT = 'owner@example.com';

// Stands in for the expo-calendar package, and answers in the shapes of the current platform.

export const script = { zone: 'UTC', events: [], openedEventIds: [] };
export const EntityTypes = { EVENT: 'event' };

let isCallRunning = false;

async function runCall(getResult) {
  if (isCallRunning && !IS_IOS) throw new Error('Calls overlap');
  isCallRunning = true;
  await Promise.resolve();
  isCallRunning = false;
  return getResult();
}

function formatAllDayDates([firstDayKey, lastDayKey]) {
  const zone = IS_IOS ? script.zone : 'UTC';
  const end = DateTime.fromISO(lastDayKey, { zone })
    .plus({ days: 1 })
    .minus({ seconds: IS_IOS ? 1 : 0 });
  return {
    allDay: true,
    startDate: DateTime.fromISO(firstDayKey, { zone }).toUTC().toISO(),
    endDate: end.toUTC().toISO()
  };
}

function buildAttendee(isUser, status) {
  if (IS_IOS) return { isCurrentUser: isUser, status };
  return { email: isUser ? OWNER_ACCOUNT.toUpperCase() : 'guest@example.com', status };
}

function buildEvent({ id = 'event', dayKeys, isCancelled, declinedBy, ...properties }) {
  const cancelledStatus = IS_IOS ? 'cancelled' : 'canceled';
  return {
    id,
    title: 'Review',
    location: null,
    availability: 'busy',
    status: isCancelled ? cancelledStatus : 'confirmed',
    allDay: false,
    startDate: '2027-01-07T11:00:00.000Z',
    endDate: '2027-01-07T12:00:00.000Z',
    ...(dayKeys && formatAllDayDates(dayKeys)),
    ...properties,
    getAttendees: () =>
      runCall(() => (declinedBy ? [buildAttendee(declinedBy === 'user', 'declined')] : [])),
    async openInCalendar(options) {
      if (!options && !IS_IOS) throw new Error('options is required');
      script.openedEventIds.push(id);
    }
  };
}

export function getCalendars(entityType) {
  if (IS_IOS && entityType !== EntityTypes.EVENT)
    return Promise.reject(new Error('Reminders access is missing'));
  const platformProperties = IS_IOS ? {} : { ownerAccount: OWNER_ACCOUNT, isVisible: true };
  return runCall(() => [
    { id: 'work', title: 'Work', source: { name: 'Office' }, ...platformProperties }
  ]);
}

export const listEvents = () => runCall(() => script.events.map(buildEvent));

// Without WRITE_CALENDAR these never report granted on Android.
export const getCalendarPermissions = async () => ({ granted: IS_IOS });
export const requestCalendarPermissions = getCalendarPermissions;
