import { buildQrPayload } from '@halal/domain/merchant-codes';
import { DEMO_MERCHANT_CODES } from '../demo/merchant-codes.ts';
import type { FakeDevice, FakeDeviceState } from './fakes/fake-device.ts';

const PERMISSION_VALUES = ['undetermined', 'granted', 'denied', 'blocked'];

const CONTROLS: [label: string, key: keyof FakeDeviceState, values: (string | boolean)[]][] = [
  ['Online', 'isOnline', [true, false]],
  ['App status', 'appStatus', ['active', 'inactive', 'background']],
  ['Location', 'locationPermission', PERMISSION_VALUES],
  ['Camera', 'cameraPermission', PERMISSION_VALUES],
  ['Notifications', 'alertPermission', PERMISSION_VALUES],
  ['Passcode set', 'hasPasscode', [true, false]],
  ['Unlock succeeds', 'isAuthenticationSuccessful', [true, false]],
  ['Map tiles fail', 'isMapFailing', [false, true]],
];

const DEMO_SCANS: [label: string, qrText: string][] = [
  ...Object.values(DEMO_MERCHANT_CODES).map(({ code, description }): [string, string] => [
    description,
    buildQrPayload(code),
  ]),
  ['Another QR code', 'https://example.com/menu'],
];

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.append(...children);
  return element;
}

/** Fills the panel beside the preview, where a developer changes the fake device and scans demo codes. */
export function mountDeviceControls(device: FakeDevice): void {
  const panel = document.querySelector('#device-controls');

  for (const [label, key, values] of CONTROLS) {
    const select = createElement('select', ...values.map((value) => createElement('option', String(value))));
    select.addEventListener('change', () => device.setState({ [key]: values[select.selectedIndex] }));
    device.subscribe((state) => (select.selectedIndex = values.findIndex((value) => value === state[key])));
    panel?.append(createElement('label', label, select));
  }

  panel?.append(createElement('strong', 'Scan a demo code (open Pay first)'));
  for (const [label, qrText] of DEMO_SCANS) {
    const button = createElement('button', label);
    button.addEventListener('click', () => device.getState().scanCode?.(qrText));
    panel?.append(button);
  }

  const alertOutput = createElement('output');
  device.subscribe(
    ({ alerts }) => (alertOutput.textContent = alerts.map(({ title }) => `Alert: ${title}`).at(-1) ?? ''),
  );
  panel?.append(alertOutput);
}
