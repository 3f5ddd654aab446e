import type { Entity } from '../entities/definition';

export const activityEntities: Entity[] = [];
