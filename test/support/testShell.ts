export const createTestShell = () => {
  const shell = {
    celebrations: 0,
    clipboard: '',
    uses24HourClock: () => true,
    hideSplash: () => undefined,
    paintBackground: () => undefined,
    celebrate: () => void (shell.celebrations += 1),
    copyText: async (text) => void (shell.clipboard = text),
  };
  return shell;
};
