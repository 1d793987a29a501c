import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useNurseRouteList,
  useNurseRouteSummary,
} from '@api/services/nurseRoutes';
import NameSearchList from '@components/NameSearchList';
import { EmptyState, IconButton, Notice, Screen } from '@components/ui';
import RouteCard from './components/RouteCard';
import RouteSheet from './components/RouteSheet';

const RoutingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const routesQuery = useNurseRouteList({ search: searchText });
  const routeCount = useNurseRouteSummary().data?.routeCount;
  const [editedRoute, setEditedRoute] = useState(null);
  const addDevice = () =>
    navigation.navigate('AddDevice', { type: 'nurseCall' });

  return (
    <Screen
      title={t('alerts.routing.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon="plus"
          label={t('alerts.routing.addDevice')}
          onPress={addDevice}
        />
      }
    >
      <NameSearchList
        query={routesQuery}
        searchText={searchText}
        onSearch={setSearchText}
        empty={
          <EmptyState
            icon="bell-ring"
            title={t('alerts.routing.emptyTitle')}
            message={t('alerts.routing.empty')}
            actionLabel={t('alerts.routing.addDevice')}
            actionIcon="plus"
            onAction={addDevice}
          />
        }
        keyExtractor={nurseRoute => nurseRoute.deviceId}
        ListHeaderComponent={
          <Notice message={t('alerts.routing.explanation')} />
        }
        renderItem={({ item }) => (
          <RouteCard nurseRoute={item} onPress={() => setEditedRoute(item)} />
        )}
      />
      {editedRoute && (
        <RouteSheet
          nurseRoute={editedRoute}
          routeCount={routeCount}
          onClose={() => setEditedRoute(null)}
        />
      )}
    </Screen>
  );
};

export default RoutingScreen;
