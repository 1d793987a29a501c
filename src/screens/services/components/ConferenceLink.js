import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useGroup } from '@api/services/groups';
import { Icon, ListGroup, ListRow } from '@components/ui';
import { showToast } from '@store/toastStore';
import { getHttpsHost } from '@utils/urls';

const ConferenceLink = () => {
  const { t } = useTranslation();
  const url = useGroup().data?.conferenceUrl;

  if (!url) {
    return null;
  }

  const openLink = () =>
    Linking.openURL(url).catch(() =>
      showToast(t('history.hub.cannotOpenLink'), 'danger'),
    );

  return (
    <ListGroup>
      <ListRow
        role="link"
        icon="monitor-account"
        title={t('history.hub.conference')}
        subtitle={getHttpsHost(url)}
        trailing={<Icon name="open-in-new" size={20} color="textMuted" />}
        onPress={openLink}
      />
    </ListGroup>
  );
};

export default ConferenceLink;
