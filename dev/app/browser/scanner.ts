import { prepareZXingModule } from 'barcode-detector';

/** Points expo-camera's QR reader at the dev server's copy. It is loaded at the first scan. */
export function prepareScanner(apiUrl: string): void {
  prepareZXingModule({ overrides: { locateFile: () => `${apiUrl}/dev/scanner.wasm` } });
}
