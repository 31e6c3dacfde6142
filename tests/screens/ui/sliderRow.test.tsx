import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SliderRow } from '@/components/ui';
import { renderComponent } from '@/tests/support/renderComponent';

async function renderSliderRow() {
  const onChange = jest.fn();
  const onValidityChange = jest.fn();

  function StatefulRow() {
    const [value, setValue] = useState(200);
    return (
      <SliderRow
        label="Light on"
        unit="ms"
        range={{ min: 50, max: 2000 }}
        step={10}
        value={value}
        onChange={onChange.mockImplementation(setValue)}
        onValidityChange={onValidityChange}
      />
    );
  }

  await renderComponent(<StatefulRow />);
  return { input: screen.getByLabelText('Light on'), onChange, onValidityChange };
}

test('shows a typed value in the unit of the row after the input loses focus', async () => {
  const { input } = await renderSliderRow();

  fireEvent.changeText(input, ' 1,5 s');
  fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue('1500 ms');
});

test.each([
  ['20', 'Enter a number from 50 to 2000 ms.'],
  ['', 'Enter a number from 50 to 2000 ms.'],
  ['fast', 'Enter a number from 50 to 2000 ms.'],
  ['100.5', 'Enter a whole number from 50 to 2000 ms.'],
])('rejects "%s" with "%s"', async (text, expectedMessage) => {
  const { input, onChange } = await renderSliderRow();

  fireEvent.changeText(input, text);

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('keeps invalid text after the input loses focus', async () => {
  const { input } = await renderSliderRow();

  fireEvent.changeText(input, '20');
  fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue('20');
});

test('reports each change of validity once', async () => {
  const { input, onValidityChange } = await renderSliderRow();

  ['3', '30', '300'].forEach((text) => fireEvent.changeText(input, text));

  expect(onValidityChange.mock.calls).toEqual([[false], [true]]);
});

test('reports validity again when an invalid row is removed', async () => {
  const { input, onValidityChange } = await renderSliderRow();
  fireEvent.changeText(input, '20');

  screen.unmount();

  expect(onValidityChange).toHaveBeenLastCalledWith(true);
});

test('moving the slider replaces invalid text', async () => {
  const { input } = await renderSliderRow();
  fireEvent.changeText(input, '20');

  fireEvent(screen.getByLabelText('Light on slider'), 'valueChange', 400);

  expect(input).toHaveDisplayValue('400 ms');
});
