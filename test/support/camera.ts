import type { Page } from '@playwright/test';

/** The QR code on a phone's screen, as a picture. */
export function photographQrCode(phone: Page) {
  return phone.getByRole('img', { name: /QR/ }).screenshot();
}

/** From now on, this phone's camera sees the PNG. Call it before the camera opens. */
export function showToCamera(phone: Page, png: Buffer) {
  return phone.evaluate(
    async (source) => {
      const picture = Object.assign(new Image(), { src: source });
      await picture.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      const scene = canvas.getContext('2d')!;
      setInterval(() => {
        scene.fillStyle = 'white';
        scene.fillRect(0, 0, canvas.width, canvas.height);
        scene.drawImage(picture, (canvas.width - picture.width) / 2, (canvas.height - picture.height) / 2);
      }, 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
}
