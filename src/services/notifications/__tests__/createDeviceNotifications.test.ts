import * as ExpoNotifications from 'expo-notifications';

import { createDeviceNotifications } from '../createDeviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const notifications = createDeviceNotifications();
const removeListener = jest.fn();

function buildResponse(kind: string): ExpoNotifications.NotificationResponse {
  const content: Partial<ExpoNotifications.NotificationContent> = { data: { kind } };
  return { notification: { request: { content } } } as ExpoNotifications.NotificationResponse;
}

beforeEach(() => {
  jest.resetAllMocks();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

it.each([
  ['granted', true, true, 'granted'],
  ['undetermined', false, true, 'undetermined'],
  ['denied', false, true, 'undetermined'],
  ['denied', true, true, 'denied'],
  ['denied', false, false, 'denied'],
])(
  'maps status %s, granted %s, canAskAgain %s to %s',
  async (status, granted, canAskAgain, expected) => {
    const response = { status, granted, canAskAgain };
    library.getPermissionsAsync.mockResolvedValue(
      response as ExpoNotifications.NotificationPermissionsStatus,
    );
    expect(await notifications.getPermission()).toBe(expected);
  },
);

it('schedules a date trigger with its id on the configured channel', async () => {
  const date = new Date('2027-01-17T08:00Z');
  await notifications.configureChannel('Reminders');
  await notifications.schedule({ id: 'dose-1', kind: 'dose', date, title: 'Title', body: 'Body' });

  const [channelId] = library.setNotificationChannelAsync.mock.calls[0];
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'dose-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { kind: 'dose' } },
    trigger: { type: 'date', date, channelId },
  });
});

it('lists the identifiers of scheduled requests', async () => {
  const request = { identifier: 'dose-1' } as ExpoNotifications.NotificationRequest;
  library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await notifications.listScheduledIds()).toEqual(['dose-1']);
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  it('reports the tap that launched the app and clears it', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse('weighIn'));
    notifications.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['weighIn']]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports later taps and ignores an unknown kind', () => {
    notifications.subscribeToTaps(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.calls[0];
    emitResponse(buildResponse('unknown'));
    emitResponse(buildResponse('dose'));
    expect(listener.mock.calls).toEqual([['dose']]);
  });

  it('removes the library listener when unsubscribed', () => {
    notifications.subscribeToTaps(listener)();
    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
