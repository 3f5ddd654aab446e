import type { Entity } from '../entities/definition';
import { devices } from './device';

export const deviceEntities: Entity[] = [devices];
