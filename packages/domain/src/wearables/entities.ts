import type { Entity } from '../entities/definition';
import { sleepNights } from '../sleep/sleepNight';
import { sampleChunks } from './sampleChunk';

export const wearableEntities: Entity[] = [sampleChunks, sleepNights];
