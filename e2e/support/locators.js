export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

/** Screens lower in the stack stay mounted, so only the visible input is matched. */
export const getField = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
