export type WearableRoutes = { LiveHeartRate: undefined };
