import { useTranslation } from 'react-i18next';

import { useNoticeList } from '@api/services/notices';
import { useServerNow } from '@hooks/useServerNow';

import { ListGroup, Notice, SectionLabel } from '../ui';
import NoticeRow from './NoticeRow';

const NoticeList = () => {
  const { t } = useTranslation();
  const { data = [], isLoadingError, refetch } = useNoticeList();
  const now = useServerNow();
  const notices = data.filter(({ isDismissed }) => !isDismissed);

  if (isLoadingError) {
    return (
      <Notice
        tone="warning"
        message={t('sensors.notice.loadError')}
        actionLabel={t('common.retry')}
        onAction={() => refetch()}
      />
    );
  }
  if (notices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{`${t('sensors.notice.section')} · ${notices.length}`}</SectionLabel>
      <ListGroup>
        {notices.map(notice => (
          <NoticeRow key={notice.id} notice={notice} now={now} />
        ))}
      </ListGroup>
    </>
  );
};

export default NoticeList;
