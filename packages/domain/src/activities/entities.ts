import type { Entity } from '../entities/definition';
import { activitySessions } from './activitySession';
import { deletedSessions } from './deletedSession';
import { activityRoutes } from './route/activityRoute';

export const activityEntities: Entity[] = [activitySessions, activityRoutes, deletedSessions];
