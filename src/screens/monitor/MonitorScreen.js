import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '@api/services/members';
import NameSearchList, { isLongList } from '@components/NameSearchList';
import {
  EmptyState,
  GroupedRow,
  HeaderButton,
  Screen,
  SectionLabel,
} from '@components/ui';
import { useCameras } from '@hooks/useCameras';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';
import CameraCard from './components/CameraCard';
import SetupLinks from './components/SetupLinks';
import UnavailableCameraRow from './components/UnavailableCameraRow';

const SECTIONS = ['available', 'unavailable', 'disabled'];

const getSection = ({ availability }) =>
  SECTIONS.includes(availability) ? availability : 'unavailable';

/** Without `memberId`, staff devices that are not enabled are omitted: most are personal phones. */
function buildListItems(cameras, memberId) {
  const listedCameras = cameras.filter(({ member, isEnabled }) =>
    memberId ? member.id === memberId : isEnabled || member.role === 'patient',
  );
  return SECTIONS.flatMap(section =>
    listedCameras
      .filter(camera => getSection(camera) === section)
      .map((camera, index, { length }) => ({
        camera,
        section,
        isFirst: index === 0,
        isLast: index === length - 1,
      })),
  );
}

const MonitorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { isAdmin } = useCurrentMember();
  const memberId = route.params?.memberId;
  const { data: member } = useMember(memberId);
  const [searchText, setSearchText] = useState('');
  const query = useCameras({ memberId, search: searchText });
  const items = buildListItems(query.data ?? [], memberId);
  const isLong = isLongList(query, items);

  const renderItem = ({ item: { camera, section, isFirst, isLast } }) =>
    section === 'available' ? (
      <CameraCard
        camera={camera}
        showsMember={!memberId}
        onWatch={() => navigation.navigate('LiveView', { cameraId: camera.id })}
      />
    ) : (
      <>
        {isFirst && (
          <SectionLabel isInList>
            {t(`monitor.list.sections.${section}`)}
          </SectionLabel>
        )}
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          <UnavailableCameraRow camera={camera} showsMember={!memberId} />
        </GroupedRow>
      </>
    );

  const header = (
    <>
      {isLong && <SetupLinks isCompact />}
      {items.every(({ section }) => section === 'disabled') && (
        <View style={styles.introduction}>
          <EmptyState
            isCompact
            icon="cctv"
            title={t('monitor.list.emptyTitle')}
            message={
              isAdmin
                ? t('monitor.list.emptyForAdmin')
                : t('monitor.list.emptyForStaff')
            }
          />
        </View>
      )}
    </>
  );

  return (
    <Screen
      title={t('monitor.list.title')}
      eyebrow={member?.displayName}
      isScrollable={false}
      actions={
        <HeaderButton
          label={t('monitor.recordings.title')}
          icon="filmstrip"
          onPress={() => navigation.navigate('Recordings', { memberId })}
        />
      }
    >
      <NameSearchList
        query={query}
        data={items}
        searchText={searchText}
        onSearch={setSearchText}
        keyExtractor={({ camera }) => camera.id}
        getItemType={({ section }) => section}
        renderItem={renderItem}
        ListHeaderComponent={searchText ? null : header}
        footer={!searchText && !isLong && <SetupLinks />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.md },
});

export default MonitorScreen;
