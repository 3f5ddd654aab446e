export type WearablePorts = object;
