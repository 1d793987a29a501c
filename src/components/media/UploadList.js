import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ConfirmDialog,
  IconButton,
  ListGroup,
  ListRow,
  ProgressBar,
  Typography,
} from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { useUploadProgress } from '@store/uploadStore';
import { spacing } from '@theme';
import { getErrorMessage } from '@utils/errors';

const MAX_REFUSED_ROW_COUNT = 2;

// These describe the upload itself, so a retry is refused again.
const PERMANENT_ERROR_CODES = [
  'blank_image',
  'file_missing',
  'file_too_large',
  'invalid_show_until',
  'unsupported_file',
  'video_too_long',
];

const useUploadTitle = ({ kind, target }) => {
  const { t } = useTranslation();
  return target.name || t(`media.uploads.kinds.${kind}`);
};

const MessageText = ({ text }) =>
  text ? (
    <Typography variant="small" numberOfLines={2}>
      {text}
    </Typography>
  ) : null;

const DiscardButton = ({ uploadId }) => {
  const { t } = useTranslation();
  const controller = useControllers().upload;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="close"
        label={t('media.uploads.discard')}
        variant="muted"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('media.uploads.discardTitle')}
        message={t('media.uploads.discardMessage')}
        confirmLabel={t('common.discard.confirm')}
        isDestructive
        onConfirm={() => controller.removeUpload(uploadId)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

const PendingRow = ({ upload, pendingCount }) => {
  const { t } = useTranslation();
  const title = useUploadTitle(upload);
  const progress = useUploadProgress(upload.id);
  const isSending = progress !== null;

  return (
    <View>
      <ListRow
        icon={isSending ? 'cloud-upload-outline' : 'cloud-clock-outline'}
        tone={isSending ? 'primary' : 'warning'}
        title={
          pendingCount > 1
            ? t(`media.uploads.batches.${upload.kind}`, { pendingCount })
            : title
        }
        subtitle={
          isSending
            ? t('media.uploads.sending', {
                percent: Math.round(progress * 100),
              })
            : t('media.uploads.waiting')
        }
        trailing={<DiscardButton uploadId={upload.id} />}
        style={styles.row}
      >
        <MessageText text={upload.target.text} />
      </ListRow>
      {isSending && (
        <ProgressBar
          progress={progress}
          label={title}
          style={styles.progress}
        />
      )}
    </View>
  );
};

const RefusedRow = ({ upload }) => {
  const { t } = useTranslation();
  const controller = useControllers().upload;
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="danger"
      title={useUploadTitle(upload)}
      subtitle={getErrorMessage({ code: upload.errorCode })}
      trailing={<DiscardButton uploadId={upload.id} />}
      style={styles.row}
    >
      <MessageText text={upload.target.text} />
      {!PERMANENT_ERROR_CODES.includes(upload.errorCode) && (
        <Button
          label={t('common.retry')}
          variant="tinted"
          size="small"
          onPress={() => controller.retryUpload(upload.id)}
          style={styles.retry}
        />
      )}
    </ListRow>
  );
};

/** Shows the next of the queued `uploads` with its progress, and those that were refused. */
const UploadList = ({ uploads, style }) => {
  const pendingUploads = uploads.filter(({ errorCode }) => !errorCode);
  const [next] = pendingUploads;
  const refusedUploads = uploads.filter(({ errorCode }) => errorCode);
  if (uploads.length === 0) {
    return null;
  }
  return (
    <ListGroup style={style}>
      {next && (
        <PendingRow
          key={next.id}
          upload={next}
          pendingCount={pendingUploads.length}
        />
      )}
      {refusedUploads.slice(0, MAX_REFUSED_ROW_COUNT).map(upload => (
        <RefusedRow key={upload.id} upload={upload} />
      ))}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  retry: { alignSelf: 'flex-start', marginTop: spacing.sm },
  progress: { marginBottom: spacing.lg, marginHorizontal: spacing.lg },
});

export default UploadList;
