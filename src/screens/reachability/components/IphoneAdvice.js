import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@components/ui';
import { useIphoneNoticeStore } from '@store/pushStore';
import { useSessionStore } from '@store/sessionStore';
import WakeStatusCard from './WakeStatusCard';

const IphoneAdvice = () => {
  const { t } = useTranslation();
  const email = useSessionStore(state => state.account?.email);

  useEffect(() => {
    useIphoneNoticeStore.setState({ isRead: true });
  }, []);

  return (
    <>
      <WakeStatusCard status="iphone" />
      <ListGroup>
        <ListRow
          icon="star"
          title={t('push.reachability.mailTitle')}
          subtitle={t('push.reachability.mailHint', { email })}
        />
        <ListRow
          icon="cellphone-check"
          title={t('push.reachability.onDutyTitle')}
          subtitle={t('push.reachability.onDutyHint')}
        />
      </ListGroup>
    </>
  );
};

export default IphoneAdvice;
