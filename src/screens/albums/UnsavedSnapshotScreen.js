import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AnnotationCanvas from '@components/media/annotation/AnnotationCanvas';
import { getDiscardSnapshotProps } from '@components/media/annotation/discardDialog';
import SaveSnapshotSheet from '@components/media/annotation/SaveSnapshotSheet';
import ViewerFrame from '@components/media/ViewerFrame';
import { Typography } from '@components/ui';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { spacing } from '@theme';

/** Lets staff save a snapshot that was still open when its call ended. */
const UnsavedSnapshotScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { snapshot } = route.params;
  const canvasRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  const allowLeave = useDiscardGuard(true, getDiscardSnapshotProps);

  const closeAfterSave = () => {
    allowLeave();
    setIsSaving(false);
    navigation.goBack();
  };

  return (
    <ViewerFrame
      title={t('media.snapshot.title')}
      onClose={() => navigation.goBack()}
      actions={[
        {
          icon: 'tray-arrow-down',
          label: t('common.save'),
          variant: 'accent',
          disabled: !isLoaded,
          onPress: () => setIsSaving(true),
        },
      ]}
    >
      <AnnotationCanvas
        ref={canvasRef}
        snapshot={snapshot}
        isEditable={false}
        onLoad={() => setIsLoaded(true)}
      />
      <Typography color="onDark" align="center" style={styles.message}>
        {t('media.snapshot.unsavedMessage')}
      </Typography>
      {isSaving && (
        <SaveSnapshotSheet
          snapshot={snapshot}
          canvasRef={canvasRef}
          onSaved={closeAfterSave}
          onClose={() => setIsSaving(false)}
        />
      )}
    </ViewerFrame>
  );
};

const styles = StyleSheet.create({
  message: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});

export default UnsavedSnapshotScreen;
