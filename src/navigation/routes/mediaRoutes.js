// PLACEHOLDER(media)
import { Screen } from '@components/ui';

export const mediaRoutes = {
  Albums: Screen,
  Messages: Screen,
  ComposeMessage: Screen,
  Ringtones: Screen,
};
