import { formatNameList, getShortName } from './names';

/** Returns "Maria and Ken" for members or call participants. */
export const formatShortNames = members =>
  formatNameList(members.map(({ displayName }) => getShortName(displayName)));
