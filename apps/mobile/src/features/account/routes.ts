export type AccountRoutes = Record<never, never>;
