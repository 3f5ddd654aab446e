export type ActivityPorts = object;
