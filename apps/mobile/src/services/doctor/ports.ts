export type DoctorPorts = object;
