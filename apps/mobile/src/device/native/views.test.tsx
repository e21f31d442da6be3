import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, Platform, View } from 'react-native';
import { dialogs } from './dialogs.tsx';
import { map } from './map.tsx';
import { scanner } from './scanner.tsx';

function mockView(testID) {
  const { View: NativeView } = require('react-native');
  return (props) => <NativeView testID={testID} {...props} />;
}

jest.mock('expo-camera', () => ({ CameraView: mockView('camera') }));
jest.mock('react-native-maps', () => {
  const MapContent = mockView('map');
  const bounds = { southWest: { latitude: 51, longitude: 179 }, northEast: { latitude: 53, longitude: -179.5 } };
  function MapView({ ref, ...props }) {
    require('react').useImperativeHandle(ref, () => ({ getMapBoundaries: async () => bounds }));
    return <MapContent {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: mockView('marker') };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: mockView('picker'),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isIos = Platform.OS === 'ios';
const REGION = { lat: 51.5, lng: -0.07, latDelta: 0.1, lngDelta: 0.1 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTime(durationMs));
}

describe('map', () => {
  test('a map that has not loaded after 15 seconds reports a failure', async () => {
    const onLoadFailure = jest.fn();
    await render(<map.MapView initialRegion={REGION} onLoadFailure={onLoadFailure} />);

    await advanceTimers(15_000);

    expect(onLoadFailure).toHaveBeenCalledTimes(1);
  });

  test("the platform's load event prevents the failure", async () => {
    const onLoadFailure = jest.fn();
    await render(<map.MapView initialRegion={REGION} onLoadFailure={onLoadFailure} />);

    await fireEvent(screen.getByTestId('map'), isIos ? 'mapReady' : 'mapLoaded');
    await advanceTimers(15_000);

    expect(onLoadFailure).not.toHaveBeenCalled();
  });

  test('the load timeout starts when a hidden map is shown', async () => {
    const onLoadFailure = jest.fn();
    await render(<map.MapView initialRegion={REGION} />);
    await advanceTimers(14_000);

    await screen.rerender(<map.MapView initialRegion={REGION} onLoadFailure={onLoadFailure} />);
    await advanceTimers(14_000);

    expect(onLoadFailure).not.toHaveBeenCalled();
  });

  test("the first region is read from Apple Maps, and left to Google Maps' own event", async () => {
    const onRegionChange = jest.fn();
    await render(<map.MapView initialRegion={REGION} onRegionChange={onRegionChange} />);

    await fireEvent(screen.getByTestId('map'), isIos ? 'mapReady' : 'mapLoaded');

    expect(onRegionChange.mock.calls).toEqual(isIos ? [[{ lat: 52, lng: 179.75, latDelta: 2, lngDelta: 1.5 }]] : []);
  });

  test("a marker's labeled content is a view that is never flattened", async () => {
    await render(<map.Marker lat={51.5} lng={-0.07} accessibilityLabel="Olive Grill" />);

    expect(screen.getByLabelText('Olive Grill')).toHaveProp('collapsable', false);
  });

  test('a region across the antimeridian has a positive span', async () => {
    const onRegionChange = jest.fn();
    await render(<map.MapView initialRegion={REGION} onRegionChange={onRegionChange} />);

    const region = { latitude: -17, longitude: 179, latitudeDelta: 4, longitudeDelta: -356 };
    await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);

    expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 179, latDelta: 4, lngDelta: 4 });
  });

  test("a marker's tap is not a tap on the map", async () => {
    const onPress = jest.fn();
    await render(<map.MapView initialRegion={REGION} onPress={onPress} />);

    screen.getByTestId('map').props.onPress({ nativeEvent: { action: 'marker-press' } });

    expect(onPress).not.toHaveBeenCalled();
  });

  test('a marker stops redrawing once it is drawn', async () => {
    await render(
      <map.Marker lat={51.5} lng={-0.07} accessibilityLabel="Olive Grill">
        <View />
      </map.Marker>,
    );

    await advanceTimers(1000);

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
  });
});

test('the scanner reads only QR codes, and reports their text', async () => {
  const onScan = jest.fn();
  await render(<scanner.ScannerView isTorchOn={false} onScan={onScan} />);

  await fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: 'halaldirectory://pay/ABCD' });

  expect(screen.getByTestId('camera')).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
  expect(onScan).toHaveBeenCalledWith('halaldirectory://pay/ABCD');
});

describe('dialogs', () => {
  test.each([
    ['the confirm button', (buttons) => buttons[1].onPress(), true],
    ['the cancel button', (buttons) => buttons[0].onPress(), false],
    ["Android's back button", (_buttons, options) => options.onDismiss(), false],
  ])('%s settles a confirmation', async (_description, answerDialog, expected) => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementationOnce((_title, _message, buttons, options) => answerDialog(buttons, options));

    expect(await dialogs.confirm({ title: 'Sign out?', confirmLabel: 'Sign out' })).toBe(expected);
  });

  async function openPicker() {
    if (isIos) return screen.getByTestId('picker').props;
    await fireEvent.press(screen.getByRole('button'));
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test.each([
    ['date', '2027-03-28'],
    ['time', '00:05'],
  ])('the %s %s passes through the picker unchanged', async (mode, value) => {
    const onChange = jest.fn();
    await render(<dialogs.DateTimeInput mode={mode} value={value} onChange={onChange} accessibilityLabel="Starts" />);

    const picker = await openPicker();
    picker.onValueChange({}, picker.value);

    expect(onChange).toHaveBeenCalledWith(value);
  });
});
