import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import moment from 'moment';
import { useMember } from '@api/services/members';
import {
  BottomSheet,
  Button,
  HeaderButton,
  IconTile,
  Notice,
} from '@components/ui';
import { useFileExport } from '@hooks/useFileExport';
import { useIsOffline } from '@store/connectionStore';
import { formatDateRange } from '../dateRanges';

const ExportButton = ({ resource, filter }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const memberName = useMember(filter.memberId).data?.displayName;
  const sheetRef = useRef(null);
  const { saveFile, shareFile, isSaving, isSharing } = useFileExport({
    // The user may have closed the sheet during the download.
    beforeExport: () => sheetRef.current?.dismissOnIos(),
  });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const closeSheet = () => setIsSheetVisible(false);
  const startExport = exportFile => {
    const baseName = resource.toLowerCase();
    const file = {
      path: `/export/${baseName}.csv`,
      params: filter,
      fileName: `${baseName}-${moment().format('YYYY-MM-DD-HHmm')}.csv`,
      mimeType: 'text/csv',
    };
    exportFile(file, { onSettled: closeSheet });
  };
  const scope = [
    t(`history.resource.${resource}`),
    formatDateRange(filter),
    memberName,
  ];

  return (
    <>
      <HeaderButton
        icon="tray-arrow-down"
        label={t('history.export.action')}
        disabled={isOffline}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        ref={sheetRef}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        leading={<IconTile icon="file-table" tone="success" />}
        title={t('history.export.action')}
        subtitle={scope.filter(Boolean).join(' · ')}
      >
        <Notice
          tone="neutral"
          icon="shield-lock-outline"
          message={t('history.export.privacy')}
        />
        <Button
          icon="tray-arrow-down"
          label={t('history.export.save')}
          isLoading={isSaving}
          disabled={isSharing}
          hasPreferredFocus
          onPress={() => startExport(saveFile)}
        />
        <Button
          icon="share-variant"
          label={t('common.share')}
          variant="tinted"
          isLoading={isSharing}
          disabled={isSaving}
          onPress={() => startExport(shareFile)}
        />
      </BottomSheet>
    </>
  );
};

export default ExportButton;
