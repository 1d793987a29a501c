import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, Button, EmptyState, ListRow } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useLayout } from '@hooks/useLayout';
import { usePermission } from '@hooks/usePermission';
import { showErrorToast } from '@store/toastStore';
import { colors } from '@theme';

/** The preview is in a sheet, which unmounts and releases the camera when a call covers it. */
const CameraAimRow = () => {
  const { t } = useTranslation();
  const { CameraPreview, useCameraCount } = useAdapters().camera;
  const hasCamera = useCameraCount() > 0;
  const { status, isRefused, requestPermission } = usePermission('camera');
  const { isShort } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ListRow
        icon="camera-control"
        title={t('patient.setup.aim.title')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        onClose={closeSheet}
        title={t('patient.setup.aim.title')}
        subtitle={t('patient.setup.aim.hint')}
        footer={
          <Button
            label={t('common.done')}
            hasPreferredFocus
            onPress={closeSheet}
          />
        }
      >
        {status === 'granted' && hasCamera ? (
          <View style={[styles.preview, isShort && styles.shortPreview]}>
            <CameraPreview
              onError={showErrorToast}
              style={StyleSheet.absoluteFill}
            />
          </View>
        ) : (
          <EmptyState
            isCompact
            icon="video-off"
            tone="warning"
            title={t('patient.home.cameraOff')}
            message={t('patient.setup.aim.unavailable')}
            actionLabel={t('patient.setup.aim.allow')}
            onAction={isRefused ? requestPermission : undefined}
          />
        )}
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  preview: { aspectRatio: 16 / 10, backgroundColor: colors.darkSurface },
  shortPreview: { alignSelf: 'center', height: 160 },
});

export default CameraAimRow;
