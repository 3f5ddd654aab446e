import type { Entity } from '../entities/definition';

export const goalEntities: Entity[] = [];
