export type FoodRoutes = Record<never, never>;
