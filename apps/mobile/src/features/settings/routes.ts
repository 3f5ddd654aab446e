export type SettingsRoutes = {
  Settings: undefined;
  Profile: undefined;
  Units: undefined;
  Disclaimer: undefined;
};
