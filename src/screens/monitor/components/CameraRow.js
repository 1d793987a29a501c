import { Avatar, ListRow } from '@components/ui';
import { DEVICE_KIND_ICONS } from '@utils/devices';

/** A ListRow that names the camera's member and device or, without `showsMember`, only its device. */
const CameraRow = ({ camera, showsMember, ...rowProps }) =>
  showsMember ? (
    <ListRow
      leading={<Avatar member={camera.member} />}
      name={camera.member.displayName}
      subtitle={camera.deviceName}
      {...rowProps}
    />
  ) : (
    <ListRow
      icon={DEVICE_KIND_ICONS[camera.deviceKind]}
      title={camera.deviceName}
      {...rowProps}
    />
  );

export default CameraRow;
