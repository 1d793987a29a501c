import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteRecording } from '@api/services/recordings';
import VideoPlayer from '@components/media/VideoPlayer';
import ViewerFrame from '@components/media/ViewerFrame';
import { useFileExport } from '@hooks/useFileExport';
import { requestConfirmation } from '@store/dialogStore';
import { useCurrentMember } from '@store/sessionStore';
import { showErrorToast, showToast } from '@store/toastStore';
import { formatDateTime } from '@utils/time';

const RecordingPlayerScreen = ({ navigation, route }) => {
  const { recording } = route.params;
  const { t } = useTranslation();
  const member = useCurrentMember();
  const { saveFile, isSaving } = useFileExport();
  const deletion = useDeleteRecording();
  const canDelete = member.isAdmin || recording.startedBy === member.id;

  const downloadRecording = () =>
    saveFile({
      path: recording.fileUrl,
      fileName: `kinbell-${moment(recording.startedAt).format('YYYYMMDD-HHmmss')}.mp4`,
      mimeType: 'video/mp4',
    });

  const deleteRecording = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('monitor.player.deleteTitle'),
      message: t('monitor.player.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion
        .mutateAsync(recording.id, {
          onSuccess: () => {
            showToast(t('monitor.player.deleted'));
            navigation.goBack();
          },
        })
        .catch(showErrorToast);
    }
  };

  const downloadAction = {
    icon: 'download',
    label: t('monitor.player.download'),
    isLoading: isSaving,
    onPress: downloadRecording,
  };
  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('common.delete'),
    isLoading: deletion.isPending,
    onPress: deleteRecording,
  };

  return (
    <ViewerFrame
      title={formatDateTime(recording.startedAt)}
      subtitle={`${recording.deviceMemberName} · ${recording.deviceName}`}
      actions={canDelete ? [downloadAction, deleteAction] : [downloadAction]}
      onClose={() => navigation.goBack()}
    >
      <VideoPlayer url={recording.fileUrl} style={styles.player} />
    </ViewerFrame>
  );
};

const styles = StyleSheet.create({
  player: { flex: 1 },
});

export default RecordingPlayerScreen;
