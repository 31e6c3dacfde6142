import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/components/AppRoot';
import { Button, goBack, Screen, Text } from '@/components/ui';
import { DialogProvider } from '@/components/ui/DialogProvider';
import { startSimulatedApp } from '@/dev/simulatedApp';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

async function renderEditor(hasUnsavedChanges: boolean) {
  function Editor() {
    const { allowLeaving } = useUnsavedChangesGuard(hasUnsavedChanges);
    function handleSave() {
      allowLeaving();
      goBack();
    }
    return (
      <Screen title="Editor">
        <Button label="Save" onPress={handleSave} />
      </Screen>
    );
  }

  const { runtime } = await startSimulatedApp({ isForeground: true });
  const routes = {
    _layout: () => (
      <DialogProvider>
        <Stack />
      </DialogProvider>
    ),
    index: () => <Text>Start</Text>,
    editor: Editor,
  };
  const view = renderRouter(routes, {
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await act(async () => router.push('/editor'));
  return view;
}

test.each([
  [false, ['Back'], '/'],
  [true, ['Back'], '/editor'],
  [true, ['Back', 'Keep editing'], '/editor'],
  [true, ['Back', 'Discard'], '/'],
  [true, ['Back', 'Keep editing', 'Back'], '/editor'],
  [true, ['Save'], '/'],
])(
  'with hasUnsavedChanges %s, pressing %j ends on %s',
  async (hasChanges, buttonNames, expected) => {
    const view = await renderEditor(hasChanges);

    for (const name of buttonNames) {
      await act(async () => fireEvent.press(screen.getByRole('button', { name })));
    }

    expect(view.getPathname()).toBe(expected);
  },
);
