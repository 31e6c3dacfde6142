import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  Button,
  ChoiceRow,
  CollapsibleSection,
  ListRow,
  RemovableChip,
  SearchField,
  SegmentedControl,
  Stepper,
  Switch,
  SwitchRow,
  Text,
  TextField,
} from '@/components/ui';
import { renderComponent } from '@/tests/support/renderComponent';

test.each(['isBusy', 'isDisabled'])('a button with %s ignores a press', async (state) => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} {...{ [state]: true }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a busy button announces that it is busy', async () => {
  await renderComponent(<Button label="Save" onPress={jest.fn()} isBusy />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('pressing a switch row reports the opposite state', async () => {
  const onChange = jest.fn();
  await renderComponent(<SwitchRow title="Critical" isOn onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Critical', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('the actions of a row are outside its press area', async () => {
  const flashSwitch = <Switch isOn onChange={jest.fn()} accessibilityLabel="Flash" />;
  await renderComponent(<ListRow title="Pattern" onPress={jest.fn()} actions={flashSwitch} />);

  expect(screen.getByRole('switch', { name: 'Flash' })).toBeOnTheScreen();
  expect(within(screen.getByRole('button', { name: 'Pattern' })).queryByRole('switch')).toBeNull();
});

test('a selected choice row is a checked radio button', async () => {
  await renderComponent(<ChoiceRow title="Dark" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

describe('SegmentedControl', () => {
  const options = [
    { value: 'default', label: 'Default' },
    { value: 'work', label: 'Work' },
  ];
  const controlProps = { options, value: 'work', accessibilityLabel: 'Context' };

  test('marks only the current tab as selected', async () => {
    await renderComponent(<SegmentedControl {...controlProps} onChange={jest.fn()} />);

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Work');
  });

  test('reports the value of the pressed radio button', async () => {
    const onChange = jest.fn();
    await renderComponent(<SegmentedControl {...controlProps} role="radio" onChange={onChange} />);

    fireEvent.press(screen.getByRole('radio', { checked: false }));

    expect(onChange).toHaveBeenCalledWith('default');
  });
});

describe('Stepper', () => {
  const stepperProps = { label: 'Beeps', range: { min: 1, max: 10 }, step: 5 };

  test('clamps a step to the range', async () => {
    const onChange = jest.fn();
    await renderComponent(<Stepper {...stepperProps} value={8} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Increase Beeps' }));

    expect(onChange).toHaveBeenCalledWith(10);
  });

  test('disables Decrease at the minimum', async () => {
    await renderComponent(<Stepper {...stepperProps} value={1} onChange={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Decrease Beeps' })).toBeDisabled();
  });
});

test('a removable chip is named after what it removes', async () => {
  await renderComponent(<RemovableChip label="school" onRemove={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Remove school' })).toBeOnTheScreen();
});

test('Clear search empties the search field', async () => {
  const onChangeText = jest.fn();
  await renderComponent(<SearchField label="Search" value="mail" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a text field announces its error', async () => {
  await renderComponent(<TextField label="Name" error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a name\./);
});

test('a collapsed section shows its content after a press', async () => {
  await renderComponent(
    <CollapsibleSection title="Advanced">
      <Text>Cooldown</Text>
    </CollapsibleSection>,
  );
  expect(screen.queryByText('Cooldown')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Advanced', expanded: false }));

  expect(screen.getByText('Cooldown')).toBeOnTheScreen();
});
