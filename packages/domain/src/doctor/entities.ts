import type { Entity } from '../entities/definition';

export const doctorEntities: Entity[] = [];
