import { i18n } from '@i18n';

export const getDiscardSnapshotProps = () => ({
  icon: 'image-remove',
  title: i18n.t('media.snapshot.discardTitle'),
  message: i18n.t('media.snapshot.discardMessage'),
  confirmLabel: i18n.t('common.discard.confirm'),
  isDestructive: true,
});
