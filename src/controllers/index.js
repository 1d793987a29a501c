import { createAlertController } from './alert';
import { createButtonController } from './button';
import { createCallController } from './call';
import { createDeviceController } from './device';
import { createMonitorController } from './monitor';
import { createPushController } from './push';
import { createSessionController } from './session';
import { createSnapshotController } from './snapshot';
import { createUploadController } from './upload';

/** A controller may use the others through `controllers` from its `start()` onwards. */
export const createControllers = ({ adapters, config }) => {
  const controllers = {};
  const dependencies = { adapters, config, controllers };
  const features = {
    call: createCallController(dependencies),
    alert: createAlertController(dependencies),
    button: createButtonController(dependencies),
    push: createPushController(dependencies),
    upload: createUploadController(dependencies),
    snapshot: createSnapshotController(dependencies),
    monitor: createMonitorController(dependencies),
    device: createDeviceController(dependencies),
  };
  const session = createSessionController({
    adapters,
    config,
    featureControllers: Object.values(features),
  });
  return Object.assign(controllers, features, { session });
};
