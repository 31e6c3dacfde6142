import { PermissionsAndroid, type PermissionStatus } from 'react-native';
import { createPermissionRequester } from '@/adapters/permissionRequester';

function createRequester(dialogResult: PermissionStatus = 'granted') {
  const showDialog = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(dialogResult);
  const openSettingsPage = jest.fn(() => true);
  return { ...createPermissionRequester({ openSettingsPage }), showDialog, openSettingsPage };
}

afterEach(() => jest.restoreAllMocks());

test('asks only for read access to the calendar', async () => {
  const { requestPermission, showDialog } = createRequester();

  await requestPermission('calendar');

  expect(showDialog.mock.calls).toEqual([['android.permission.READ_CALENDAR']]);
});

test('opens no settings page after a refusal in the dialog', async () => {
  const { requestPermission, openSettingsPage } = createRequester('denied');

  await requestPermission('postNotifications');

  expect(openSettingsPage).not.toHaveBeenCalled();
});

test.each([
  ['postNotifications', 'postNotifications'],
  ['calendar', 'appDetails'],
] as const)('opens the settings page for %s after "never ask again"', async (permission, page) => {
  const { requestPermission, openSettingsPage } = createRequester('never_ask_again');

  await requestPermission(permission);

  expect(openSettingsPage).toHaveBeenCalledWith(page);
});

test.each(['notificationAccess', 'exactAlarms', 'batteryExemption', 'dndAccess'] as const)(
  'opens the settings page for %s, which has no dialog',
  async (permission) => {
    const { requestPermission, openSettingsPage } = createRequester();

    await requestPermission(permission);

    expect(openSettingsPage).toHaveBeenCalledWith(permission);
  },
);

test('resolves to false when the phone has no such settings page', async () => {
  const { requestPermission, openSettingsPage } = createRequester();
  openSettingsPage.mockReturnValue(false);

  expect(await requestPermission('dndAccess')).toBe(false);
});
