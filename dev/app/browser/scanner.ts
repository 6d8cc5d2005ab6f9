export function prepareScanner(): void {}
