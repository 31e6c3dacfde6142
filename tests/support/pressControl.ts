import { fireEvent, screen } from '@testing-library/react-native';
import type { RenderedApp } from './renderApp';

/** Presses the one control that has `role` and `name`, and lets the app settle. */
export function pressControl(app: RenderedApp, name: string | RegExp, role = 'button') {
  // The handler's promise is not returned, because it can wait for an answer to a dialog.
  return app.act(() => void fireEvent.press(screen.getByRole(role, { name })));
}
