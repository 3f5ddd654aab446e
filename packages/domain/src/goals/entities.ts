import type { Entity } from '../entities/definition';
import { guidanceSteps } from '../guidance/guidanceStep';
import { goals } from './goal';

export const goalEntities: Entity[] = [goals, guidanceSteps];
