import { audioSession } from './audioSession';
import { callService } from './callService';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { datePicker } from './datePicker';
import { deviceInfo } from './deviceInfo';
import { display } from './display';
import { fileSystem } from './fileSystem';
import { keyEvents } from './keyEvents';
import { mediaPicker } from './mediaPicker';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { pushGateway } from './pushGateway';
import { sharing } from './sharing';
import { soundPlayer } from './soundPlayer';
import { storage } from './storage';
import { systemSettings } from './systemSettings';
import { videoPlayer } from './videoPlayer';
import { viewCapture } from './viewCapture';
import { webrtc } from './webrtc';

export const nativeAdapters = {
  audioSession,
  callService,
  camera,
  connectivity,
  crashReporter,
  datePicker,
  deviceInfo,
  display,
  fileSystem,
  keyEvents,
  mediaPicker,
  notifications,
  permissions,
  pushGateway,
  sharing,
  soundPlayer,
  storage,
  systemSettings,
  videoPlayer,
  viewCapture,
  webrtc,
};
