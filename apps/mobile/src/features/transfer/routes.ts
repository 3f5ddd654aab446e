export type TransferRoutes = {
  Import: undefined;
  Restore: undefined;
};
