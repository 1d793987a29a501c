import { createFakeAudioSession } from './audioSession';
import { createFakeCallService } from './callService';
import { createFakeCamera } from './camera';
import { createFakeConnectivity } from './connectivity';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeDatePicker } from './datePicker';
import { createFakeDeviceInfo } from './deviceInfo';
import { createFakeDisplay } from './display';
import { createFakeFileSystem } from './fileSystem';
import { createFakeKeyEvents } from './keyEvents';
import { createFakeMediaPicker } from './mediaPicker';
import { createFakeNotifications } from './notifications';
import { createFakePermissions } from './permissions';
import { createFakePushGateway } from './pushGateway';
import { createFakeSharing } from './sharing';
import { createFakeSoundPlayer } from './soundPlayer';
import { createFakeStorage } from './storage';
import { createFakeSystemSettings } from './systemSettings';
import { createFakeVideoPlayer } from './videoPlayer';
import { createFakeViewCapture } from './viewCapture';
import { createFakeWebrtc } from './webrtc';

export const createFakeAdapters = () => ({
  audioSession: createFakeAudioSession(),
  callService: createFakeCallService(),
  camera: createFakeCamera(),
  connectivity: createFakeConnectivity(),
  crashReporter: createFakeCrashReporter(),
  datePicker: createFakeDatePicker(),
  deviceInfo: createFakeDeviceInfo(),
  display: createFakeDisplay(),
  fileSystem: createFakeFileSystem(),
  keyEvents: createFakeKeyEvents(),
  mediaPicker: createFakeMediaPicker(),
  notifications: createFakeNotifications(),
  permissions: createFakePermissions(),
  pushGateway: createFakePushGateway(),
  sharing: createFakeSharing(),
  soundPlayer: createFakeSoundPlayer(),
  storage: createFakeStorage(),
  systemSettings: createFakeSystemSettings(),
  videoPlayer: createFakeVideoPlayer(),
  viewCapture: createFakeViewCapture(),
  webrtc: createFakeWebrtc(),
});
