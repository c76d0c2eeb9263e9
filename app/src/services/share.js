import { Share } from 'react-native';

/** Gives 'shared', or null when the sheet was dismissed or could not open. */
export const shareText = text =>
  Share.share({ message: text }).then(
    ({ action }) => (action === Share.sharedAction ? 'shared' : null),
    () => null,
  );
