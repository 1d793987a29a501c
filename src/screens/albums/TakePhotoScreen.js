import { useRef, useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import DarkMessage from '@components/media/DarkMessage';
import ViewerFrame from '@components/media/ViewerFrame';
import { useAdapters } from '@hooks/useAdapters';
import { useControllers } from '@hooks/useControllers';
import { useIsAppActive } from '@hooks/useIsAppActive';
import { useIsHidden } from '@hooks/useIsHidden';
import { usePermission } from '@hooks/usePermission';
import { showErrorToast } from '@store/toastStore';

const Viewfinder = ({
  facing,
  libraryAction,
  onFlip,
  onCapture,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const { CameraPreview, useCameraCount } = useAdapters().camera;
  const cameraCount = useCameraCount();
  const isHidden = useIsHidden();
  const isAppActive = useIsAppActive();
  const cameraRef = useRef(null);
  const [hasFailed, setHasFailed] = useState(false);
  const capture = useMutation({
    mutationFn: () => cameraRef.current.takePhoto(),
    onSuccess: uri => onCapture(uri),
    onError: showErrorToast,
  });

  if (cameraCount === 0 || hasFailed) {
    return (
      <ViewerFrame {...frameProps} actions={[libraryAction]}>
        <DarkMessage
          icon="camera-off-outline"
          title={t('media.camera.unavailableTitle')}
          message={t('media.camera.unavailableMessage')}
          actionLabel={t('common.retry')}
          onAction={hasFailed ? () => setHasFailed(false) : undefined}
        />
      </ViewerFrame>
    );
  }

  return (
    <ViewerFrame
      {...frameProps}
      actions={[
        libraryAction,
        {
          icon: 'camera',
          label: t('media.camera.shutter'),
          variant: 'active',
          isLarge: true,
          isLoading: capture.isPending,
          onPress: () => capture.mutate(),
        },
        {
          icon: 'camera-flip-outline',
          label: t('media.camera.flip'),
          disabled: cameraCount < 2,
          onPress: onFlip,
        },
      ]}
    >
      {isAppActive && !isHidden && (
        <CameraPreview
          ref={cameraRef}
          facing={facing}
          onError={() => setHasFailed(true)}
          style={styles.fill}
        />
      )}
    </ViewerFrame>
  );
};

/** Takes or picks a photo and queues it as `destination`, a `{kind, target}` of the upload controller. */
const TakePhotoScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { destination, title } = route.params;
  const { mediaPicker } = useAdapters();
  const { upload } = useControllers();
  const { status, isRefused, requestPermission } = usePermission('camera');
  const [isFront, setIsFront] = useState(destination.kind === 'avatar');
  const [uri, setUri] = useState(null);
  const frameProps = { title, onClose: () => navigation.goBack() };
  const submission = useMutation({
    mutationFn: () => upload.enqueueUpload({ ...destination, uri }),
    onSuccess: frameProps.onClose,
    onError: showErrorToast,
  });
  const selection = useMutation({
    mutationFn: () => mediaPicker.pickPhotos({ limit: 1 }),
    onSuccess: ([photo]) => setUri(photo?.uri ?? null),
    onError: showErrorToast,
  });
  const libraryAction = {
    icon: 'image-multiple',
    label: t('media.camera.library'),
    isLoading: selection.isPending,
    onPress: () => selection.mutate(),
  };

  if (uri) {
    return (
      <ViewerFrame
        {...frameProps}
        actions={[
          {
            icon: 'camera-retake-outline',
            label: t('media.camera.retake'),
            onPress: () => setUri(null),
          },
          {
            icon: 'check',
            label: t('media.camera.use'),
            variant: 'accent',
            isLoading: submission.isPending,
            onPress: () => submission.mutate(),
          },
        ]}
      >
        <Image source={{ uri }} resizeMode="contain" style={styles.fill} />
      </ViewerFrame>
    );
  }

  if (!status || isRefused) {
    return (
      <ViewerFrame {...frameProps} actions={isRefused ? [libraryAction] : []}>
        {isRefused && (
          <DarkMessage
            icon="camera-lock-outline"
            title={t('media.camera.permissionTitle')}
            message={t('media.camera.permissionMessage')}
            actionLabel={
              status === 'blocked'
                ? t('common.openSettings')
                : t('media.camera.allow')
            }
            onAction={requestPermission}
          />
        )}
      </ViewerFrame>
    );
  }

  return (
    <Viewfinder
      {...frameProps}
      facing={isFront ? 'front' : 'back'}
      libraryAction={libraryAction}
      onFlip={() => setIsFront(!isFront)}
      onCapture={setUri}
    />
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default TakePhotoScreen;
