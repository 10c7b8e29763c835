import { formatPairingQrText, type WifiCredentials } from '@lintel/domain';
import { expect, type Page } from '@playwright/test';
import qrcode from 'qrcode';
import type { SimulatedCamera } from '../../../dev/cameras/simulatedCamera';

/** Makes the page's camera show the hub's QR code. Call it before opening the scanner. */
export async function showCodeToCamera(page: Page, pairingCode: string) {
  await page.context().grantPermissions(['camera']);
  const imageUrl = await qrcode.toDataURL(formatPairingQrText(pairingCode), {
    margin: 16,
  });
  await page.evaluate(async src => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    const { width, height } = image;
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    setInterval(() => canvas.getContext('2d')!.drawImage(image, 0, 0), 100);
    const { mediaDevices } = navigator;
    const getDeviceMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints =>
      constraints?.video ? canvas.captureStream() : getDeviceMedia(constraints);
  }, imageUrl);
}

export async function chooseDeviceType(
  page: Page,
  title: 'Camera' | 'Doorbell' | 'Floodlight',
) {
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
}

export async function submitWifiCredentials(
  page: Page,
  { ssid, password }: WifiCredentials,
) {
  await page.getByLabel('Network name').fill(ssid);
  await page.getByLabel('Wi-Fi password').fill(password);
  await page.getByRole('button', { name: /^(Connect|Retry)$/ }).click();
}

export async function connectDiscoveredCamera(
  page: Page,
  { model, login }: SimulatedCamera,
) {
  await page.getByRole('button', { name: model.model }).click();
  await page.getByLabel('Camera password').fill(login.password);
  await page.getByRole('button', { name: 'Connect' }).click();
}

/** Waits until the hub has confirmed the new device. */
export async function nameDevice(page: Page, name: string) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page
    .getByRole('button', { name: /^Add (camera|doorbell|floodlight)$/ })
    .click();
  await expect(page.getByText(`${name} is ready`)).toBeVisible();
}
