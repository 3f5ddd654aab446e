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

export const deviceTypeLabels: Record<DeviceType, string> = {
  bpUpperArm: 'Upper arm blood pressure monitor',
  bpWrist: 'Wrist blood pressure monitor',
  scale: 'Body analysis scale',
  earThermometer: 'Ear thermometer',
  watch: 'Health watch',
  band: 'Health band',
  heartRateStrap: 'Heart rate strap',
};
