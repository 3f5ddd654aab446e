export type InsightRoutes = Record<never, never>;
