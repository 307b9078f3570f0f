export const TROUBLE = {
  newer: {
    title: 'Update Dayrondo to continue',
    line: 'Your records were saved by a newer version of the app. They have been left untouched.',
  },
  unreadable: {
    title: 'Your records could not be opened',
    line: 'This device’s storage did not answer. Nothing has been changed.',
  },
  crashed: {
    title: 'Something went wrong',
    line: 'This screen could not be shown. Everything you saved is safe.',
  },
  notLoaded: {
    title: 'Part of Dayrondo could not be loaded',
    line: 'It will appear when the connection is back. If it doesn’t, reload the page.',
  },
  notFound: {
    title: 'There is nothing here',
    line: 'It may have been deleted, or the address may be mistyped.',
  },
  tryAgain: 'Try again',
  goToToday: 'Go to Today',
} as const;
