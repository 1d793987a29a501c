import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGatewayKeyList } from '@api/services/gatewayKeys';
import {
  Button,
  EmptyState,
  ListGroup,
  QueryState,
  Screen,
  Typography,
} from '@components/ui';

import CreateKeySheet from './components/CreateKeySheet';
import GatewayKeyRow from './components/GatewayKeyRow';
import IssuedKey from './components/IssuedKey';

/** With `isFirstKey`, it opens at the form and returns to the previous screen afterwards. */
const GatewayKeysScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { isFirstKey = false } = route.params ?? {};
  const keysQuery = useGatewayKeyList();
  const [isCreating, setIsCreating] = useState(isFirstKey);
  const [issuedKey, setIssuedKey] = useState(null);
  const openSheet = () => setIsCreating(true);
  const hideIssuedKey = () =>
    isFirstKey ? navigation.goBack() : setIssuedKey(null);

  if (issuedKey) {
    const currentKey = keysQuery.data?.find(
      ({ id }) => id === issuedKey.key.id,
    );
    return (
      <IssuedKey
        issuedKey={issuedKey}
        isUsed={Boolean(currentKey?.lastUsedAt)}
        onDone={hideIssuedKey}
      />
    );
  }
  return (
    <Screen title={t('devices.keys.title')} onRefresh={keysQuery.refetch}>
      <QueryState
        query={keysQuery}
        empty={
          <EmptyState
            icon="router-wireless"
            title={t('devices.keys.emptyTitle')}
            message={t('devices.keys.empty')}
            actionLabel={t('devices.keys.create')}
            actionIcon="key-plus"
            onAction={openSheet}
          />
        }
      >
        {keys => (
          <>
            <Typography color="textMuted">{t('devices.keys.intro')}</Typography>
            <ListGroup>
              {keys.map(gatewayKey => (
                <GatewayKeyRow key={gatewayKey.id} gatewayKey={gatewayKey} />
              ))}
            </ListGroup>
            <Button
              variant="tinted"
              icon="key-plus"
              label={t('devices.keys.create')}
              onPress={openSheet}
            />
          </>
        )}
      </QueryState>
      {isCreating && (
        <CreateKeySheet
          onCreated={setIssuedKey}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
};

export default GatewayKeysScreen;
