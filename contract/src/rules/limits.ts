export const LIMITS = {
  fileMegabytes: 10,
  photoMegapixels: 50,
  tableRows: 50_000,
  jsonKilobytes: 100,
  lines: 30,
  textLength: 4_000,
  nameLength: 120,
  pageSize: 100,
  priceXof: 10_000_000,
} as const;
