import { tableConverter, type UnitConverter } from '@health/domain/units/converter';
import { requireOptionalNativeModule } from 'expo';

/** HealthKit's unit types on iOS (modules/health-units), and the table everywhere else. */
export const unitConverter: UnitConverter =
  requireOptionalNativeModule<UnitConverter>('HealthUnits') ?? tableConverter;
