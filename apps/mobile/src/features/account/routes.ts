export type AccountRoutes = {
  SyncStatus: undefined;
  Phones: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};
