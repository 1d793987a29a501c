import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ListGroup, ListRow, Notice, Screen } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useLayout } from '@hooks/useLayout';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';
import ButtonSetupCard from './components/ButtonSetupCard';

const INSTRUCTIONS = {
  patient: ['connect', 'learn', 'test'],
  staff: ['connect', 'openSetup', 'learn', 'test'],
};

const BluetoothButtonScreen = () => {
  const { t } = useTranslation();
  const { role } = useCurrentMember();
  const { platform } = useAdapters().deviceInfo;
  const { isLandscape } = useLayout();
  const columnStyle = [styles.column, isLandscape && styles.landscapeColumn];
  const limitNotice = (
    <Notice
      tone="warning"
      title={t('alerts.button.limitTitle')}
      message={t('alerts.button.limit')}
    />
  );

  return (
    <Screen title={t('alerts.button.title')} width="wide">
      <View style={[styles.columns, isLandscape && styles.landscapeColumns]}>
        <View style={columnStyle}>
          {role === 'patient' ? (
            <ButtonSetupCard />
          ) : (
            <>
              <EmptyState
                icon="television"
                title={t('alerts.button.staffTitle')}
                message={t('alerts.button.staffMessage')}
                isCompact
              />
              {limitNotice}
            </>
          )}
        </View>
        <View style={columnStyle}>
          {role === 'patient' && limitNotice}
          {role === 'patient' && platform === 'ios' && (
            <Notice icon="volume-high" message={t('alerts.button.iosLimit')} />
          )}
          <ListGroup>
            {INSTRUCTIONS[role].map((instruction, index) => (
              <ListRow
                key={instruction}
                icon={`numeric-${index + 1}-circle`}
                title={t(`alerts.button.instructions.${instruction}.title`)}
                subtitle={t(
                  `alerts.button.instructions.${instruction}.message`,
                )}
              />
            ))}
          </ListGroup>
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  columns: { columnGap: spacing.xxl, rowGap: spacing.md },
  landscapeColumns: { flexDirection: 'row' },
  column: { gap: spacing.md },
  landscapeColumn: { flex: 1 },
});

export default BluetoothButtonScreen;
