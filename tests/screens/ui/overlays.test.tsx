import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Button, OverflowMenu, Sheet, showToast, Text } from '@/components/ui';
import { useConfirmation } from '@/hooks/useConfirmation';
import { mockBackButton } from '@/tests/support/mockBackButton';
import { renderComponent } from '@/tests/support/renderComponent';

function DeleteButton({ onAnswer }: { onAnswer(isConfirmed: boolean): void }) {
  const requestConfirmation = useConfirmation();
  const request = { title: 'Delete it?', message: 'This is final.', confirmLabel: 'Yes, delete' };
  return <Button label="Delete" onPress={() => requestConfirmation(request).then(onAnswer)} />;
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

describe('Sheet', () => {
  async function renderSheet() {
    const onClose = jest.fn();
    await renderComponent(
      <>
        <Text>Behind</Text>
        <Sheet title="Switch context" onClose={onClose}>
          <DeleteButton onAnswer={jest.fn()} />
        </Sheet>
      </>,
    );
    return onClose;
  }

  function dragSheet(translationY: number) {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY: 0 },
    ]);
  }

  test('hides the screen behind it from TalkBack', async () => {
    await renderSheet();

    expect(screen.getByRole('heading', { name: 'Switch context' })).toBeOnTheScreen();
    expect(screen.queryByText('Behind')).toBeNull();
  });

  test('closes on Android Back', async () => {
    const pressBack = mockBackButton();
    const onClose = await renderSheet();

    await pressBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each([
    [200, 1],
    [30, 0],
  ])('a slow drag of %d dp closes it %d times', async (distance, expectedCount) => {
    const onClose = await renderSheet();

    dragSheet(distance);

    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  });

  test('stays open when Back closes a dialog above it', async () => {
    const pressBack = mockBackButton();
    const onClose = await renderSheet();
    await pressButton('Delete');

    await pressBack();

    expect(screen.queryByText('Delete it?')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});

test.each([
  ['Yes, delete', true],
  ['Cancel', false],
])('"%s" resolves a confirmation to %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  await renderComponent(<DeleteButton onAnswer={onAnswer} />);
  await pressButton('Delete');

  await pressButton(buttonName);

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

test('a menu item runs its action and closes the menu', async () => {
  const onPress = jest.fn();
  await renderComponent(<OverflowMenu items={[{ label: 'Open app', icon: 'open', onPress }]} />);
  await pressButton('More options');

  fireEvent.press(screen.getByRole('menuitem', { name: 'Open app' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('menuitem')).toBeNull();
});

describe('showToast', () => {
  test('shows the message until its timeout', async () => {
    await renderComponent(<Text>Screen</Text>);

    await act(async () => showToast({ message: 'Saved' }));
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('runs its action on a press', async () => {
    const onPress = jest.fn();
    await renderComponent(<Text>Screen</Text>);
    await act(async () => showToast({ message: 'Removed', action: { label: 'Undo', onPress } }));

    await pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
