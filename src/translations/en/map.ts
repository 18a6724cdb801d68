export const map = {
  loadFailed: 'The map could not load',
  reload: 'Reload map',
  locate: 'Use my location',
  recenter: 'Centre the map',
};
