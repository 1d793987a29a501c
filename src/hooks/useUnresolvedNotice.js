import { useNoticeList } from '@api/services/notices';

/** Returns the subject's newest unresolved notice that has one of `kinds`. */
export const useUnresolvedNotice = (subjectId, kinds) =>
  useNoticeList().data?.find(
    notice =>
      notice.subjectId === subjectId &&
      kinds.includes(notice.kind) &&
      !notice.resolvedAt,
  );
