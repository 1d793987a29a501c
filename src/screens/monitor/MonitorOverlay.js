import { useMonitorStore } from '@store/monitorStore';
import QuietWatch from './components/QuietWatch';

const selectMode = ({ outgoingKinds, isCameraMode }) => {
  if (outgoingKinds.length > 0) {
    return outgoingKinds.includes('recording') ? 'recording' : 'live';
  }
  return isCameraMode ? 'standby' : null;
};

const MonitorOverlay = () => {
  const mode = useMonitorStore(selectMode);
  return mode && <QuietWatch mode={mode} />;
};

export default MonitorOverlay;
