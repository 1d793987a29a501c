import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '@api/services/members';
import {
  Card,
  Icon,
  QueryState,
  SkeletonList,
  Touchable,
  Typography,
} from '@components/ui';
import { colors, radii, spacing } from '@theme';
import { openDialer, openMap } from './careLinks';

const DETAILS = [
  { field: 'address', icon: 'map-marker', openValue: openMap },
  { field: 'phoneNumber', icon: 'phone', openValue: openDialer },
  { field: 'entryNotes', icon: 'key-variant' },
];

const PALETTES = {
  light: { icon: 'primary', label: 'textMuted', value: 'text' },
  dark: { icon: 'onDark', label: 'onDarkDimmed', value: 'onDark' },
};

const DetailRow = ({ detail: { field, icon, openValue }, value, palette }) => {
  const { t } = useTranslation();
  const content = (
    <>
      <Icon name={icon} color={palette.icon} />
      <View style={styles.texts}>
        <Typography variant="small" color={palette.label}>
          {t(`alerts.care.${field}`)}
        </Typography>
        <Typography variant="bodyStrong" color={palette.value}>
          {value}
        </Typography>
      </View>
    </>
  );

  return openValue ? (
    <Touchable onPress={() => openValue(value)} style={styles.row}>
      {content}
      <Icon name="chevron-right" color={palette.label} />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

/** How to reach the patient. Values are never truncated, because a responder needs all of them. */
const CareDetails = ({ patientId, isOnDark = false }) => {
  const { t } = useTranslation();
  const patientQuery = useMember(patientId);
  const palette = isOnDark ? PALETTES.dark : PALETTES.light;
  const details = DETAILS.filter(({ field }) => patientQuery.data?.[field]);
  const Container = isOnDark ? View : Card;

  return (
    <QueryState
      query={patientQuery}
      skeleton={<SkeletonList rowCount={2} />}
      isCompact
    >
      {patient => (
        <Container style={[styles.container, isOnDark && styles.darkContainer]}>
          {details.map(detail => (
            <DetailRow
              key={detail.field}
              detail={detail}
              value={patient[detail.field]}
              palette={palette}
            />
          ))}
          {details.length === 0 && (
            <View style={styles.row}>
              <Icon name="map-marker-off" color={palette.label} />
              <Typography
                variant="small"
                color={palette.label}
                style={styles.texts}
              >
                {t('alerts.care.empty')}
              </Typography>
            </View>
          )}
        </Container>
      )}
    </QueryState>
  );
};

const styles = StyleSheet.create({
  container: {
    gap: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  darkContainer: {
    backgroundColor: colors.darkControl,
    borderRadius: radii.lg,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});

export default CareDetails;
