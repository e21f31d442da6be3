import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Testing Library knows only the iOS switch: Android's has no queryable role, and names its value `on`. */
export function waitForSwitchValue(name, expectedValue) {
  return waitFor(() => {
    const { props } = screen.getByLabelText(name);
    expect(props.value ?? props.on).toBe(expectedValue);
  });
}

/** Waits until the switch with the accessible `name` has the opposite of `value`, and toggles it. */
export async function setSwitchValue(name, value) {
  await waitForSwitchValue(name, !value);
  await fireEvent(screen.getByLabelText(name), 'valueChange', value);
}
