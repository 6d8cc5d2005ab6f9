export async function buildTiles(): Promise<void> {}
