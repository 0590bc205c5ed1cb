import {createFakeStorage} from '../../../dev/fakes/storage';
import type {NotificationsAdapter} from '../notifications';

const {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} = require('@notifee/react-native/jest-mock');

const REMINDER = {id: 'reminder-1', contactId: 'contact-1', title: 'Ana <b>', body: 'R&D call'};
const PRESS = {id: 'reminder-1', contactId: 'contact-1'};
const FIRE_AT = Date.UTC(2100, 0, 1);

interface PhoneState {
  authorizationStatus?: number;
  alarm?: number;
  apiLevel?: number;
  initialNotification?: object;
}

/** Loads Notifee's own JavaScript, which reads the platform once, over a fake native module. */
function loadAdapter(system: 'ios' | 'android', state: PhoneState = {}) {
  const {
    authorizationStatus = AuthorizationStatus.AUTHORIZED,
    alarm = AndroidNotificationSetting.ENABLED,
    apiLevel = 35,
    initialNotification,
  } = state;
  const native = {
    ANDROID_API_LEVEL: apiLevel,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: async () => ({authorizationStatus, android: {alarm}}),
    requestPermission: async () => ({authorizationStatus}),
    getInitialNotification: async () => initialNotification && {notification: initialNotification},
    createChannel: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    cancelTriggerNotification: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
  };
  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  Object.defineProperties(Platform, {OS: {value: system}, Version: {value: apiLevel}});
  NativeModules.NotifeeApiModule = native;
  const notifee = require('@notifee/react-native').default;
  const handlerSpies = {
    foreground: jest.spyOn(notifee, 'onForegroundEvent'),
    background: jest.spyOn(notifee, 'onBackgroundEvent'),
  };
  const {createNotificationsAdapter} = require('./notifications');
  const adapter: NotificationsAdapter = createNotificationsAdapter(createFakeStorage());

  function emitEvent(
    source: keyof typeof handlerSpies,
    notification: object,
    type = EventType.PRESS,
  ) {
    const [handleEvent] = handlerSpies[source].mock.calls[0] as [(event: object) => Promise<void>];
    return handleEvent({type, detail: {notification}});
  }
  return {adapter, native, emitEvent};
}

function buildDelivery(deliveryTime: string) {
  return {id: PRESS.id, data: {contactId: PRESS.contactId, deliveryTime}};
}

describe('permission', () => {
  it.each([
    ['ios', 18, 'NOT_DETERMINED', 'undetermined'],
    ['ios', 18, 'PROVISIONAL', 'granted'],
    ['ios', 18, 'DENIED', 'denied'],
    ['android', 33, 'DENIED', 'undetermined'],
    ['android', 33, 'AUTHORIZED', 'granted'],
    ['android', 32, 'DENIED', 'denied'],
  ] as const)(
    'on %s %i reads %s as %s before a prompt',
    async (system, apiLevel, status, expectedPermission) => {
      const {adapter} = loadAdapter(system, {
        apiLevel,
        authorizationStatus: AuthorizationStatus[status],
      });

      expect(await adapter.getPermission()).toBe(expectedPermission);
    },
  );

  it('is denied on Android after a refused prompt', async () => {
    const {adapter} = loadAdapter('android', {authorizationStatus: AuthorizationStatus.DENIED});

    expect(await adapter.requestPermission()).toBe('denied');
  });
});

describe('scheduling', () => {
  it.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s uses %s', async (setting, expectedType) => {
    const {adapter, native} = loadAdapter('android', {alarm: AndroidNotificationSetting[setting]});

    await adapter.scheduleNotification(REMINDER, FIRE_AT);

    expect(native.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: FIRE_AT,
      alarmManager: {type: AlarmType[expectedType]},
    });
  });

  it('gives an Android notification an existing channel and a press action that opens the app', async () => {
    const {adapter, native} = loadAdapter('android');

    await adapter.scheduleNotification(REMINDER, FIRE_AT);

    expect(native.createTriggerNotification.mock.lastCall[0].android).toMatchObject({
      channelId: native.createChannel.mock.lastCall[0].id,
      pressAction: {id: 'default', launchActivity: 'default'},
    });
  });

  it.each(['ios', 'android'] as const)(
    'on %s moves a time that has just passed ahead',
    async system => {
      const {adapter, native} = loadAdapter(system);
      const now = Date.now();

      await adapter.scheduleNotification(REMINDER, now - 1);

      const [, trigger] = native.createTriggerNotification.mock.lastCall;
      expect(trigger.timestamp).toBeGreaterThanOrEqual(now + 3_000);
    },
  );

  it.each([
    ['ios', {title: 'Ana <b>', body: 'R&D call'}],
    ['android', {title: 'Ana &lt;b&gt;', body: 'R&amp;D call'}],
  ] as const)('on %s shows markup as text', async (system, expectedText) => {
    const {adapter, native} = loadAdapter(system);

    await adapter.displayNotification(REMINDER);

    expect(native.displayNotification.mock.lastCall[0]).toMatchObject(expectedText);
  });

  it('cancels the trigger of a notification that it displays', async () => {
    const {adapter, native} = loadAdapter('ios');

    await adapter.displayNotification(REMINDER);

    expect(native.cancelTriggerNotification).toHaveBeenCalledWith('reminder-1');
  });
});

describe('presses', () => {
  it.each([
    ['ios', 'foreground'],
    ['ios', 'background'],
    ['android', 'foreground'],
    ['android', 'background'],
  ] as const)('on %s keeps a %s press for the first subscriber', async (system, source) => {
    const {adapter, native, emitEvent} = loadAdapter(system);
    await adapter.displayNotification(REMINDER);
    await emitEvent(source, native.displayNotification.mock.lastCall[0]);
    const listener = jest.fn();

    adapter.subscribeToPresses(listener)();
    adapter.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[PRESS]]);
  });

  it('delivers the press that started the app on Android', async () => {
    const {adapter} = loadAdapter('android', {initialNotification: buildDelivery('1')});

    expect(await new Promise(resolve => adapter.subscribeToPresses(resolve))).toEqual(PRESS);
  });

  it.each([
    ['once when two sources report it', '1', 1],
    ['again when the same reminder fires again', '2', 2],
  ])('delivers a press %s', async (_name, secondDeliveryTime, expectedPressCount) => {
    const {adapter, emitEvent} = loadAdapter('android');
    const listener = jest.fn();
    adapter.subscribeToPresses(listener);

    await emitEvent('background', buildDelivery('1'));
    await emitEvent('foreground', buildDelivery(secondDeliveryTime));

    expect(listener).toHaveBeenCalledTimes(expectedPressCount);
  });

  it('ignores a dismissal', async () => {
    const {adapter, emitEvent} = loadAdapter('ios');
    const listener = jest.fn();
    adapter.subscribeToPresses(listener);

    await emitEvent('foreground', buildDelivery('1'), EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });
});
