import { useMutation, useQuery } from '@tanstack/react-query';
import { useCurrentMember } from '@store/sessionStore';
import { showErrorToast } from '@store/toastStore';
import { useAdapters } from './useAdapters';

const listSettingNames = ({ platform, isTv }, role) => {
  if (platform === 'ios') {
    return ['canNotify'];
  }
  return [
    // A TV shows no notifications and has no battery.
    ...(isTv ? [] : ['canNotify', 'canUseFullScreen', 'isBatteryExempt']),
    ...(isTv || role === 'patient' ? ['canOpenFromBackground'] : []),
  ];
};

const getWakeStatus = (settings, settingNames, platform) => {
  if (settingNames.includes('canNotify') && !settings.canNotify) {
    return 'blocked';
  }
  if (platform === 'ios') {
    return 'iphone';
  }
  return settingNames.every(name => settings[name]) ? 'ready' : 'restricted';
};

/**
 * Returns the system settings that let a push wake this device, read again on each return to the
 * app. `wakeStatus` is `ready`, `restricted`, `blocked` or `iphone`, and undefined while loading.
 */
export const useWakeSettings = () => {
  const { deviceInfo, systemSettings } = useAdapters();
  const settingNames = listSettingNames(deviceInfo, useCurrentMember()?.role);
  const query = useQuery({
    queryKey: ['wakeSettings'],
    queryFn: systemSettings.getWakeSettings,
  });
  const { mutate: requestSetting } = useMutation({
    mutationFn: name => systemSettings.requestWakeSetting(name),
    onSuccess: () => query.refetch(),
    onError: showErrorToast,
  });

  return {
    query,
    settingNames,
    requestSetting,
    wakeStatus:
      query.data &&
      getWakeStatus(query.data, settingNames, deviceInfo.platform),
  };
};
