import { preventWordBreaks } from '../../src/utils/lineBreaks';

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

/** Screens lower in the stack stay mounted, so only the visible input is matched. */
export const getField = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Matches exactly `text`, also with the word joiners that the app puts into a Japanese name. */
export const getText = (scope, text) =>
  scope
    .getByText(text, { exact: true })
    .or(scope.getByText(preventWordBreaks(text), { exact: true }));
