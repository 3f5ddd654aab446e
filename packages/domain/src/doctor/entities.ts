import type { Entity } from '../entities/definition';
import { homeWeeks } from './homeWeek';
import { markers } from './marker';

export const doctorEntities: Entity[] = [homeWeeks, markers];
