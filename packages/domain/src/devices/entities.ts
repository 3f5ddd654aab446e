import type { Entity } from '../entities/definition';

export const deviceEntities: Entity[] = [];
