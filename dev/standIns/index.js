import { createAudioSessionStandIn } from './audioSession';
import { createCallServiceStandIn } from './callService';
import { createCameraStandIn } from './camera';
import { createConnectivityStandIn } from './connectivity';
import { createCrashReporterStandIn } from './crashReporter';
import { createDatePickerStandIn } from './datePicker';
import { createDeviceInfoStandIn } from './deviceInfo';
import { createDisplayStandIn } from './display';
import { createFileSystemStandIn } from './fileSystem';
import { createKeyEventsStandIn } from './keyEvents';
import { createMediaPickerStandIn } from './mediaPicker';
import { createNotificationsStandIn } from './notifications';
import { createPermissionsStandIn } from './permissions';
import { createPushGatewayStandIn } from './pushGateway';
import { createSharingStandIn } from './sharing';
import { createSoundPlayerStandIn } from './soundPlayer';
import { createStorageStandIn } from './storage';
import { createSystemSettingsStandIn } from './systemSettings';
import { createVideoPlayerStandIn } from './videoPlayer';
import { createViewCaptureStandIn } from './viewCapture';
import { createWebrtcStandIn } from './webrtc';

/**
 * Returns the browser counterpart of each adapter in src/platform.
 * `options` is {storagePrefix, deviceKind, deviceName, locale, deniedPermissions}.
 */
export const createStandInAdapters = options => ({
  audioSession: createAudioSessionStandIn(options),
  callService: createCallServiceStandIn(options),
  camera: createCameraStandIn(options),
  connectivity: createConnectivityStandIn(options),
  crashReporter: createCrashReporterStandIn(options),
  datePicker: createDatePickerStandIn(options),
  deviceInfo: createDeviceInfoStandIn(options),
  display: createDisplayStandIn(options),
  fileSystem: createFileSystemStandIn(options),
  keyEvents: createKeyEventsStandIn(options),
  mediaPicker: createMediaPickerStandIn(options),
  notifications: createNotificationsStandIn(options),
  permissions: createPermissionsStandIn(options),
  pushGateway: createPushGatewayStandIn(options),
  sharing: createSharingStandIn(options),
  soundPlayer: createSoundPlayerStandIn(options),
  storage: createStorageStandIn(options),
  systemSettings: createSystemSettingsStandIn(options),
  videoPlayer: createVideoPlayerStandIn(options),
  viewCapture: createViewCaptureStandIn(options),
  webrtc: createWebrtcStandIn(options),
});
