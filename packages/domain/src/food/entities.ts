import type { Entity } from '../entities/definition';
import { foodEntries } from './foodEntry';
import { ownFoods, recipes } from './ownFood';

export const foodEntities: Entity[] = [foodEntries, ownFoods, recipes];
