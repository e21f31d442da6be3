import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Testing Library's `checked` filter reads only `value`, which Android's native switch names `on`. */
export function waitForSwitchValue(name, expectedValue) {
  return waitFor(() => {
    const { props } = screen.getByRole('switch', { name });
    expect(props.value ?? props.on).toBe(expectedValue);
  });
}

/** Waits until the switch with the accessible `name` has the opposite of `value`, and toggles it. */
export async function setSwitchValue(name, value) {
  await waitForSwitchValue(name, !value);
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
}
