import type { Files } from '@furasira/app/src/device/files';

const opened: string[] = [];

export const files: Files = {
  async openPdf(url, headers) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download was refused with ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    opened.push(href);
    Object.assign(document.createElement('a'), { href, download: 'Furasira.pdf' }).click();
  },

  clear() {
    for (const href of opened.splice(0)) URL.revokeObjectURL(href);
    return Promise.resolve();
  },
};
