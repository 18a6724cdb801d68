export const VEHICLE_TYPES = ['car', 'rickshaw'] as const;
