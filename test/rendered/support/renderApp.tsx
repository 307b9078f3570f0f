import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../../App';

/** Lets reads, deferred screens and short animations finish. Needs Jest's fake timers. */
export const settle = (milliseconds = 400) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const renderApp = async (planner) => {
  render(<App planner={planner} />);
  await settle();
  await settle();
};

export const press = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
};

export const fill = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle(0);
};
