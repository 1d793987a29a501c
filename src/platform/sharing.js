import { Share } from 'react-native';

export const sharing = {
  /** Opens the system share sheet. Resolves also if the user dismisses it. */
  shareText: message => Share.share({ message }),
};
