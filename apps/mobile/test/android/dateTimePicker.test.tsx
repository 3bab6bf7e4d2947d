import { render, screen } from '@testing-library/react-native';
import { pickerDialog } from '../nativeModules.cjs';

// The picker looks up its native modules as it loads, so it cannot be a hoisted import.
const { DeviceDateTimePicker } = jest.requireActual('../../src/platform/device/DeviceDateTimePicker.tsx');

function buildPicker() {
  return (
    <DeviceDateTimePicker
      title="Due"
      mode="date"
      value="2027-07-01"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />
  );
}

it('does not reset the open dialog when its parent renders again', async () => {
  await render(buildPicker());

  await screen.rerender(buildPicker());

  expect(pickerDialog.open).toHaveBeenCalledTimes(1);
});
