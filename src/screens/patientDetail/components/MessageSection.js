import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useMessageList } from '@api/services/messages';
import { Avatar, ListGroup, ListRow, SectionLabel } from '@components/ui';
import { useServerNow } from '@hooks/useServerNow';
import { formatDateTime } from '@utils/time';

const MAX_MESSAGE_COUNT = 3;

const MessageSection = ({ patientId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow();
  const query = useMessageList(patientId);
  const messages = (query.data ?? [])
    .filter(message => Date.parse(message.showUntil) > now)
    .slice(0, MAX_MESSAGE_COUNT);

  return (
    <>
      <SectionLabel>{t('media.messages.title')}</SectionLabel>
      <ListGroup>
        {messages.map(message => (
          <ListRow
            key={message.id}
            leading={<Avatar member={message.sender} size={40} />}
            title={message.text || t('admin.patient.videoMessage')}
            subtitle={t('admin.patient.showingUntil', {
              time: formatDateTime(message.showUntil),
            })}
          />
        ))}
        <ListRow
          icon="message-plus"
          title={t('admin.patient.writeMessage')}
          onPress={() => navigation.navigate('ComposeMessage', { patientId })}
        />
        <ListRow
          icon="forum"
          title={t('admin.patient.allMessages')}
          subtitle={query.isError && t('admin.patient.messagesFailed')}
          onPress={() => navigation.navigate('Messages', { patientId })}
        />
      </ListGroup>
    </>
  );
};

export default MessageSection;
