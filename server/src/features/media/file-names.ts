/** The full file is stored under its `fileRef`. */
export function thumbnailName(fileRef: string): string {
  return `${fileRef}-thumbnail`;
}
