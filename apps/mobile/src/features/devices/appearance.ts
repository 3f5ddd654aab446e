import type { DeviceType } from '@health/domain/devices/deviceType';
import type { IconName } from '../../ui/Icon';
import type { ColorName } from '../../ui/theme';

export const deviceAppearance: Record<DeviceType, { icon: IconName; color: ColorName; examples: string }> = {
  bpUpperArm: { icon: 'heart-pulse', color: 'heart', examples: 'A&D, Beurer, Omron and others' },
  bpWrist: { icon: 'hand-heart-outline', color: 'heart', examples: 'Beurer, Omron and others' },
  scale: { icon: 'scale-bathroom', color: 'body', examples: 'A&D, Beurer, Sanitas and others' },
  earThermometer: {
    icon: 'thermometer',
    color: 'temperature',
    examples: 'Any standard Bluetooth thermometer',
  },
  watch: { icon: 'watch', color: 'activity', examples: 'Bangle.js 2' },
  band: { icon: 'watch-variant', color: 'activity', examples: 'PineTime with InfiniTime' },
  heartRateStrap: { icon: 'heart-flash', color: 'heart', examples: 'Garmin, Polar, Wahoo and others' },
};
