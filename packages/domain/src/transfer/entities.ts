import type { Entity } from '../entities/definition';
import { pastImports } from './pastImport';

export const transferEntities: Entity[] = [pastImports];
