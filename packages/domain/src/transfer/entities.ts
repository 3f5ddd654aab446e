import type { Entity } from '../entities/definition';

export const transferEntities: Entity[] = [];
