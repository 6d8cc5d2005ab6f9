const UNITS = ['fu', 'kelen', 'fila', 'saba', 'naani', 'duuru', 'wɔɔrɔ', 'wolonfila', 'segin', 'kɔnɔntɔn'];
const FRANCS_PER_DOROME = 5;

const SCALES: [size: number, name: (count: number) => string][] = [
  [1_000_000, (count) => `miliyɔn ${bambaraNumber(count)}`],
  [1000, (count) => `waa ${bambaraNumber(count)}`],
  [100, (count) => (count === 1 ? 'kɛmɛ' : `kɛmɛ ${bambaraNumber(count)}`)],
  [10, (count) => ['tan', 'mugan'][count - 1] ?? `bi${bambaraNumber(count)}`],
];

export function bambaraNumber(value: number): string {
  const scale = SCALES.find(([size]) => value >= size);
  if (!scale) return UNITS[value] ?? '';
  const [size, name] = scale;
  const [count, rest] = [Math.floor(value / size), value % size];
  if (rest === 0) return name(count);
  // "waa tan ni duuru" is 15,000, so 10,005 needs the stronger "ani".
  return `${name(count)} ${count >= 10 ? 'ani' : 'ni'} ${bambaraNumber(rest)}`;
}

/** Prices are counted in dɔrɔmɛ. Reading the franc figure would quote five times the price. */
export function bambaraPrice(francs: number): string {
  const price = `dɔrɔmɛ ${bambaraNumber(Math.floor(francs / FRANCS_PER_DOROME))}`;
  const oddFrancs = francs % FRANCS_PER_DOROME;
  return oddFrancs === 0 ? price : `${price} ani sefawari ${bambaraNumber(oddFrancs)}`;
}
