import type { Entity } from '../entities/definition';

export const foodEntities: Entity[] = [];
