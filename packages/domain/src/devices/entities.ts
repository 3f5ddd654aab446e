import type { Entity } from '../entities/definition';
import { devices } from './device';
import { deviceUsers } from './deviceUser';

export const deviceEntities: Entity[] = [devices, deviceUsers];
