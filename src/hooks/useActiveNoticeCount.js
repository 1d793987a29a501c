import { useNoticeList } from '@api/services/notices';

/** Returns the number of notices that are neither resolved nor dismissed. */
export const useActiveNoticeCount = () => {
  const { data: notices = [] } = useNoticeList();
  return notices.filter(notice => !notice.resolvedAt && !notice.isDismissed)
    .length;
};
