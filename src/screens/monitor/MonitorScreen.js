import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PagedList from '@components/PagedList';
import {
  Card,
  EmptyState,
  GroupedRow,
  HeaderButton,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  SectionLabel,
} from '@components/ui';
import { useCameras } from '@hooks/useCameras';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';
import CameraCard from './components/CameraCard';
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
  const query = useCameras({ memberId });
  const items = buildListItems(query.data ?? [], memberId);

  const renderItem = ({ item: { camera, section, isFirst, isLast } }) =>
    section === 'available' ? (
      <CameraCard
        camera={camera}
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
          <UnavailableCameraRow camera={camera} />
        </GroupedRow>
      </>
    );

  const introduction = items.every(({ section }) => section === 'disabled') ? (
    <Card style={styles.introduction}>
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
    </Card>
  ) : null;

  const setupLinks = (
    <>
      <SectionLabel isInList>{t('monitor.list.sections.setup')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="cellphone-play"
          title={t('monitor.cameraMode.title')}
          subtitle={t('monitor.cameraMode.summary')}
          onPress={() => navigation.navigate('CameraMode')}
        />
        {isAdmin && (
          <ListRow
            icon="shield-lock"
            tone="held"
            title={t('monitor.admin.title')}
            subtitle={t('monitor.admin.summary')}
            onPress={() => navigation.navigate('MonitoringAdmin')}
          />
        )}
      </ListGroup>
    </>
  );

  return (
    <Screen
      title={t('monitor.list.title')}
      isScrollable={false}
      actions={
        <HeaderButton
          label={t('monitor.recordings.title')}
          icon="filmstrip"
          onPress={() => navigation.navigate('Recordings', { memberId })}
        />
      }
    >
      <QueryState query={query}>
        {() => (
          <PagedList
            query={query}
            data={items}
            keyExtractor={({ camera }) => camera.id}
            getItemType={({ section }) => section}
            renderItem={renderItem}
            ListHeaderComponent={introduction}
            footer={setupLinks}
          />
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.md, padding: 0 },
});

export default MonitorScreen;
