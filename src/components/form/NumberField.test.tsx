import {fireEvent, render, screen} from '@testing-library/react-native';
import {NumberField} from './NumberField';

test.each([
  ['', '105\n110', '105\n110'],
  ['', '105 110 120', '105 110 120'],
  ['7', '7105\n110', undefined],
])('on a phone, a paste that turns %j into %j changes no reading', async (value, text, handed) => {
  const [onChange, onPasteCells] = [jest.fn(), jest.fn()];
  await render(<NumberField field="deltaPPa" {...{value, onChange, onPasteCells}} />);
  await fireEvent.changeText(screen.getByLabelText('Δp, Pa'), text);
  expect(onPasteCells.mock.calls).toEqual([[handed]]);
  expect(onChange).not.toHaveBeenCalled();
});
