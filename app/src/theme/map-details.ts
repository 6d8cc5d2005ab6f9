/** With `mapColors`, what the tile builder paints. */
export const mapDetailColors = {
  riverbank: '#D9EFDF',
  shallows: '#C4EAF3',
  avenueEdge: '#DFE6EE',
  mainRoadEdge: '#F5CF7E',
  riverName: '#1F6F93',
  roadName: '#7A6A45',
  landmark: '#6B63B5',
} as const;
