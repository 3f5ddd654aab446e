export type DeviceRoutes = { AddDevice: undefined };
