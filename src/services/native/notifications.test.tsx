import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { initializeI18n } from '../../i18n/initializeI18n';
import { handleNotificationEvent } from './notificationPresses';
import { createNotifications } from './notifications';

/** The library's own JavaScript, with its validation, runs above this native module. */
const mockNativeModule = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  isChannelBlocked: jest.fn(async () => false),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  getTriggerNotificationIds: jest.fn(async (): Promise<string[]> => []),
  getDisplayedNotifications: jest.fn(async (): Promise<object[]> => []),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async (): Promise<object | null> => null),
  setBadgeCount: jest.fn(async () => {}),
};

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'NotifeeApiModule'
        ? mockNativeModule
        : registry.getEnforcing(name),
  };
});

const PRESS_EVENT_TYPE = 1;
const DELIVERY_EVENT_TYPE = 3;
const NOTIFICATION = {
  id: 'due',
  title: 'An invoice is due today',
  body: 'Keller & <b>Söhne',
  linkPath: 'accounts/a1/invoices',
  timestamp: Date.UTC(2099, 0, 31),
};

const notifications = createNotifications({ recordError: console.error });

function createEvent(type: number, id: string) {
  return { type, detail: { notification: { id, data: { linkPath: id } } } };
}

function readPermission() {
  return new Promise(resolve => notifications.subscribeToPermission(resolve));
}

beforeAll(() => initializeI18n('en'));
beforeEach(() => jest.clearAllMocks());

it.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('reports the status %d as %s', async (authorizationStatus, expected) => {
  mockNativeModule.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus,
  });

  expect(await readPermission()).toBe(expected);
});

it('reports a blocked channel as denied, on Android', async () => {
  mockNativeModule.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await readPermission()).toBe(
    Platform.select({ android: 'denied', ios: 'granted' }),
  );
});

it('schedules an inexact alarm whose body stays text', async () => {
  await notifications.replaceNotifications([NOTIFICATION]);

  expect(mockNativeModule.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      id: 'due',
      body: Platform.select({
        android: 'Keller &amp; &lt;b>Söhne',
        ios: 'Keller & <b>Söhne',
      }),
      data: { linkPath: 'accounts/a1/invoices' },
    }),
    expect.objectContaining({
      timestamp: NOTIFICATION.timestamp,
      alarmManager: { type: 1 },
    }),
  );
});

it('does not schedule a time that has passed', async () => {
  await notifications.replaceNotifications([
    { ...NOTIFICATION, timestamp: Date.now() },
  ]);

  expect(mockNativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

it('withdraws the pending and displayed notifications that are not listed', async () => {
  mockNativeModule.getTriggerNotificationIds.mockResolvedValueOnce(['pending']);
  mockNativeModule.getDisplayedNotifications.mockResolvedValueOnce([
    { notification: { id: 'due' } },
    { notification: { id: 'displayed' } },
  ]);

  await notifications.replaceNotifications([NOTIFICATION]);

  expect(mockNativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
    ['pending', 'displayed'],
    0,
    null,
  );
});

it('runs the next replacement after a failed one', async () => {
  mockNativeModule.createTriggerNotification.mockRejectedValueOnce(new Error());

  const results = await Promise.allSettled([
    notifications.replaceNotifications([NOTIFICATION]),
    notifications.replaceNotifications([]),
  ]);

  expect(results).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
  ]);
});

it('sets the count on the icon, on iOS', async () => {
  await notifications.setBadgeCount(3);

  expect(mockNativeModule.setBadgeCount.mock.calls).toEqual(
    Platform.select({ android: [], ios: [[3]] }),
  );
});

it('sets no count without the permission', async () => {
  mockNativeModule.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: 0,
  });

  await notifications.setBadgeCount(0);

  expect(mockNativeModule.setBadgeCount).not.toHaveBeenCalled();
});

it('reports a press in the foreground, and no delivery', () => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPresses(listener);

  for (const event of [
    createEvent(DELIVERY_EVENT_TYPE, 'delivered'),
    createEvent(PRESS_EVENT_TYPE, 'pressed'),
  ]) {
    DeviceEventEmitter.emit('app.notifee.notification-event', event);
  }
  unsubscribe();

  expect(listener.mock.calls).toEqual([['pressed']]);
});

it('reports the initial notification', async () => {
  mockNativeModule.getInitialNotification.mockResolvedValueOnce(
    createEvent(PRESS_EVENT_TYPE, 'initial').detail,
  );
  const listener = jest.fn();

  const unsubscribe = notifications.subscribeToPresses(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith('initial'));
  unsubscribe();
});

it('reports a cold start once, although it also arrives as a background event', async () => {
  const event = createEvent(PRESS_EVENT_TYPE, 'cold-start');
  const initialNotification = Promise.resolve(event.detail);
  mockNativeModule.getInitialNotification.mockReturnValueOnce(
    initialNotification,
  );
  await handleNotificationEvent(event);
  const listener = jest.fn();

  const unsubscribe = notifications.subscribeToPresses(listener);
  await initialNotification;
  unsubscribe();

  expect(listener.mock.calls).toEqual([['cold-start']]);
});
