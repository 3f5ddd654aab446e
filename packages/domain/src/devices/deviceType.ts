export const deviceTypes = [
  'watch',
  'band',
  'bpUpperArm',
  'bpWrist',
  'scale',
  'earThermometer',
  'heartRateStrap',
] as const;

export type DeviceType = (typeof deviceTypes)[number];
