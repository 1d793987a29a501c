import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMessageList, useRemoveMessage } from '@api/services/messages';
import UploadList from '@components/media/UploadList';
import { usePatientScope } from '@components/media/usePatientScope';
import VideoPlayerModal from '@components/media/VideoPlayerModal';
import PagedList from '@components/PagedList';
import {
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  SectionLabel,
} from '@components/ui';
import { useServerNow } from '@hooks/useServerNow';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast } from '@store/toastStore';
import { useQueuedUploads } from '@store/uploadStore';
import { spacing } from '@theme';
import MessageCard from './components/MessageCard';

/** The server sorts by `showUntil`, so the messages that are showing come first. */
const buildRows = (messages, now) =>
  messages
    .map(message => ({
      message,
      isShowing: Date.parse(message.showUntil) > now,
    }))
    .map((row, index, rows) => ({
      ...row,
      startsSection: row.isShowing !== rows[index - 1]?.isShowing,
    }));

const MessagesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const now = useServerNow();
  const fixedPatientId = route.params?.patientId;
  const scope = usePatientScope({
    fixedPatientId,
    pickerTitle: t('media.messages.choosePatient'),
    onChoose: patientId => navigation.navigate('ComposeMessage', { patientId }),
  });
  const messagesQuery = useMessageList(scope.patientId);
  const removeMessage = useRemoveMessage();
  const uploads = useQueuedUploads(({ kind }) => kind === 'message');
  const [playingId, setPlayingId] = useState(null);
  const playingMessage = messagesQuery.data?.find(({ id }) => id === playingId);

  const confirmRemoval = async message => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('media.messages.removeTitle'),
      message: t('media.messages.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMessage.mutateAsync(message.id).catch(showErrorToast);
    }
  };

  const renderRow = ({ item: { message, isShowing, startsSection } }) => (
    <>
      {startsSection && (
        <SectionLabel isInList>
          {isShowing ? t('media.messages.showing') : t('media.messages.ended')}
        </SectionLabel>
      )}
      <MessageCard
        message={message}
        isShowing={isShowing}
        now={now}
        onPlay={() => setPlayingId(message.id)}
        onRemove={() => confirmRemoval(message)}
      />
    </>
  );

  return (
    <Screen
      title={t('media.messages.title')}
      eyebrow={scope.getPatientName(fixedPatientId)}
      isScrollable={false}
      actions={
        <IconButton
          icon="message-plus-outline"
          label={t('media.messages.create')}
          onPress={scope.choosePatient}
        />
      }
    >
      {scope.controls}
      {!messagesQuery.data && <UploadList uploads={uploads} />}
      <QueryState
        query={messagesQuery}
        empty={
          uploads.length === 0 && (
            <EmptyState
              icon="message-text"
              title={t('media.messages.emptyTitle')}
              message={t('media.messages.emptyMessage')}
              actionLabel={t('media.messages.createFirst')}
              actionIcon="pencil"
              onAction={scope.choosePatient}
            />
          )
        }
      >
        {messages => (
          <PagedList
            query={messagesQuery}
            data={buildRows(messages, now)}
            keyExtractor={({ message }) => message.id}
            renderItem={renderRow}
            ListHeaderComponent={
              <UploadList uploads={uploads} style={styles.uploads} />
            }
          />
        )}
      </QueryState>
      {playingMessage && (
        <VideoPlayerModal
          url={playingMessage.videoUrl}
          title={playingMessage.sender.displayName}
          subtitle={playingMessage.text}
          onClose={() => setPlayingId(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  uploads: { marginBottom: spacing.md },
});

export default MessagesScreen;
