export type WearableRoutes = { LiveHeartRate: undefined; MaxHeartRate: undefined };
