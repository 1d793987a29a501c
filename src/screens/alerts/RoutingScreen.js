import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNurseRouteList } from '@api/services/nurseRoutes';
import NameSearchList from '@components/NameSearchList';
import {
  EmptyState,
  IconButton,
  Notice,
  QueryState,
  Screen,
} from '@components/ui';
import RouteCard from './components/RouteCard';
import RouteSheet from './components/RouteSheet';

const RoutingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const routesQuery = useNurseRouteList();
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
      <QueryState
        query={routesQuery}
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
      >
        {nurseRoutes => (
          <NameSearchList
            data={nurseRoutes}
            getName={nurseRoute => nurseRoute.patientName}
            keyExtractor={nurseRoute => nurseRoute.deviceId}
            onRefresh={routesQuery.refetch}
            ListHeaderComponent={
              <Notice message={t('alerts.routing.explanation')} />
            }
            renderItem={({ item }) => (
              <RouteCard
                nurseRoute={item}
                onPress={() => setEditedRoute(item)}
              />
            )}
          />
        )}
      </QueryState>
      {editedRoute && (
        <RouteSheet
          nurseRoute={editedRoute}
          routeCount={routesQuery.data.length}
          onClose={() => setEditedRoute(null)}
        />
      )}
    </Screen>
  );
};

export default RoutingScreen;
