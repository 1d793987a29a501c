import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AnnotationCanvas from '@components/media/annotation/AnnotationCanvas';
import { getDiscardSnapshotProps } from '@components/media/annotation/discardDialog';
import SaveSnapshotSheet from '@components/media/annotation/SaveSnapshotSheet';
import ViewerFrame from '@components/media/ViewerFrame';
import { useDiscardGuard } from '@hooks/useDiscardGuard';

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
      title={t('media.snapshot.unsavedTitle')}
      subtitle={t('media.snapshot.unsavedMessage')}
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

export default UnsavedSnapshotScreen;
