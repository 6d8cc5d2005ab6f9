/** How far offers and requests for quotes reach. */
export const NEARBY_KM = 10;
