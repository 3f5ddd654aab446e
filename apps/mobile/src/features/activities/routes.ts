export type ActivityRoutes = {
  ActivityDetail: { id: string };
  Workout: undefined;
};
