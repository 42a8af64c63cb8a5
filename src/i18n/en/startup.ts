export const startup = {
  openFailedTitle: 'Couldn’t open your library',
  openFailedMessage: 'Your snippets were not changed. Check that the device has free storage, then try again.',
  newerDatabaseMessage: 'It was saved by a newer version of Snipwell. Update the app to open it.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your saved snippets are not affected.',
};
