export type DoctorRoutes = { Report: undefined };
