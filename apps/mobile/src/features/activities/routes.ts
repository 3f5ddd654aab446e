export type ActivityRoutes = Record<never, never>;
