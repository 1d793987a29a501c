/**
 * Returns `idle`, `ringing`, `missed`, `held`, `inCall` or `offline`. A missed call stays visible
 * on an offline member, who can also be ringing by push. Without a socket, live states are unknown.
 */
export const getDisplayStatus = ({ status, presence }, isOffline = false) => {
  if (status === 'missed') {
    return status;
  }
  const isReachable = presence === 'online' || status === 'ringing';
  return isReachable && !isOffline ? status : 'offline';
};
