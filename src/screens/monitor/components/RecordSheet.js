import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartRecording } from '@api/services/recordings';
import {
  BottomSheet,
  Button,
  Notice,
  SectionLabel,
  SegmentedControl,
} from '@components/ui';
import { getErrorMessage } from '@utils/errors';
import { formatDuration } from '@utils/time';

const SEGMENT_MINUTES = [10, 15, 30];

/** Starts a recording of `camera`. Mount it to show it. */
const RecordSheet = ({ camera, onClose }) => {
  const { t } = useTranslation();
  const [segmentMin, setSegmentMin] = useState(SEGMENT_MINUTES[0]);
  const { mutate, isPending, error } = useStartRecording();

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t('monitor.recording.sheetTitle')}
      subtitle={camera.deviceName}
      footer={
        <Button
          label={t('monitor.recording.start')}
          icon="record-circle"
          hasPreferredFocus
          isLoading={isPending}
          onPress={() =>
            mutate({ cameraId: camera.id, segmentMin }, { onSuccess: onClose })
          }
        />
      }
    >
      <SectionLabel>{t('monitor.recording.segmentLength')}</SectionLabel>
      <SegmentedControl
        options={SEGMENT_MINUTES.map(value => ({
          value,
          label: formatDuration(value * 60),
        }))}
        value={segmentMin}
        onChange={setSegmentMin}
      />
      {error ? (
        <Notice tone="danger" message={getErrorMessage(error)} />
      ) : (
        <Notice
          icon="cloud-upload-outline"
          message={t('monitor.recording.explanation')}
        />
      )}
    </BottomSheet>
  );
};

export default RecordSheet;
