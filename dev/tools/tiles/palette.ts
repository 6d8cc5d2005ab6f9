export const palette = {
  land: '#EEF2F6',
  water: '#A8E1F1',
  shallows: '#C4EAF3',
  riverbank: '#D9EFDF',
  street: '#FFFFFF',
  avenueEdge: '#DFE6EE',
  mainRoad: '#FFE3A1',
  mainRoadEdge: '#F5CF7E',
  label: '#475569',
  riverName: '#1F6F93',
  roadName: '#7A6A45',
  landmark: '#6B63B5',
};
