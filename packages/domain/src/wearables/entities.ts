import type { Entity } from '../entities/definition';

export const wearableEntities: Entity[] = [];
