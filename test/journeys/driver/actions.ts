import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import { expect, type Locator } from '@playwright/test';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { TestCompany } from '../../support/company';
import type { Phone } from '../support/Phone';
import { getButton, getCard, getField, getImage } from './locators';

/** Longer than the interval in which the app ignores a second tap. */
const TAP_INTERVAL_MS = 500;

/** Differs from the default strokes of `Phone.drawSignature`. */
export const ZIGZAG_STROKES = [
  [0.2, 0.7, 0.3, 0.8, 0.2, 0.6].map((y, index) => ({ x: 0.2 + index / 9, y })),
];

/** Requires a phone opened with the `clock` option, as the fixtures in this directory are. */
export async function tapControl(control: Locator) {
  await control.page().clock.fastForward(TAP_INTERVAL_MS);
  await control.click();
}

export async function tapButtons(phone: Phone, ...names: (string | RegExp)[]) {
  for (const name of names) await tapControl(getButton(phone, name));
}

export const openTab = ({ page }: Phone, name: string) =>
  tapControl(page.getByRole('tab', { name }));

export const openConsignment = (phone: Phone, consignment: Consignment) =>
  tapControl(getCard(phone, consignment));

/** Fills the open pad and confirms it, in either language. */
export async function submitSignature(phone: Phone, signerName: string) {
  await getField(phone, /^(Signer name|Nombre)$/).fill(signerName);
  await phone.drawSignature(ZIGZAG_STROKES);
  await tapButtons(phone, /^Confirm(ar)?$/);
}

/** Starts on any tab and ends on the Account tab. */
export async function createSavedSignature(phone: Phone) {
  await openTab(phone, 'Account');
  await tapButtons(phone, 'Draw signature');
  await phone.drawSignature();
  await tapButtons(phone, 'Confirm');
  await expect(getImage(phone, 'Saved signature')).toBeVisible();
}

/** Random pixels, which compress worse than any photo. */
export function createNoiseJpeg(width = 320, height = 240) {
  const pixels = new Uint8ClampedArray(randomBytes(width * height * 4));
  for (let alphaIndex = 3; alphaIndex < pixels.length; alphaIndex += 4) pixels[alphaIndex] = 255;
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(pixels, width, height), 0, 0);
  return canvas.toBuffer('image/jpeg');
}

export async function openCamera(phone: Phone) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await tapButtons(phone, /^(Take photo|Hacer foto)$/);
  return fileChooser;
}

export async function takePhoto(phone: Phone) {
  const fileChooser = await openCamera(phone);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: createNoiseJpeg(),
  });
}

/** Returns the bytes passed to the share sheet. */
export async function sharePdf(phone: Phone) {
  const download = phone.page.waitForEvent('download');
  await tapButtons(phone, 'Share PDF');
  return readFile(await (await download).path());
}

/** Polls the server until its copy of the consignment matches `expected`, and returns that copy. */
export async function waitForServerCopy(
  { office }: TestCompany,
  { id }: Consignment,
  expected: Record<string, unknown>,
): Promise<Consignment> {
  const getServerCopy = () => office.get(`/consignments/${id}`);
  await expect.poll(getServerCopy).toMatchObject(expected);
  return getServerCopy();
}
