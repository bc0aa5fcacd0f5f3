import { getPermissionsAsync } from 'expo-notifications';

import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

it.each([
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceNotifications.getPermission()).toBe(expectedPermission);
});
