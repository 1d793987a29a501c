import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useMember } from '@api/services/members';
import {
  Icon,
  IconTile,
  ListGroup,
  Notice,
  QueryState,
  SkeletonList,
  Touchable,
  Typography,
} from '@components/ui';
import { showToast } from '@store/toastStore';
import { spacing } from '@theme';

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'maps:0,0?q=' : 'geo:0,0?q=';

const DETAILS = [
  {
    field: 'address',
    icon: 'map-marker',
    buildUrl: address => MAP_URL_PREFIX + encodeURIComponent(address),
  },
  {
    field: 'phoneNumber',
    icon: 'phone',
    buildUrl: phoneNumber => `tel:${phoneNumber.replace(/[^\d+]/g, '')}`,
  },
  { field: 'entryNotes', icon: 'key-variant' },
];

const DetailRow = ({ detail: { field, icon, buildUrl }, value }) => {
  const { t } = useTranslation();
  const openLink = () =>
    Linking.openURL(buildUrl(value)).catch(() =>
      showToast(t('alerts.care.cannotOpen'), 'danger'),
    );

  const content = (
    <>
      <IconTile icon={icon} size={40} />
      <View style={styles.texts}>
        <Typography variant="small" color="textMuted">
          {t(`alerts.care.${field}`)}
        </Typography>
        <Typography variant="bodyStrong" color={buildUrl ? 'primary' : 'text'}>
          {value}
        </Typography>
      </View>
    </>
  );

  return buildUrl ? (
    <Touchable onPress={openLink} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

/** How to reach the patient. Values are never truncated, because a responder needs all of them. */
const CareDetails = ({ patientId }) => {
  const { t } = useTranslation();
  const patientQuery = useMember(patientId);

  return (
    <QueryState
      query={patientQuery}
      skeleton={<SkeletonList rowCount={2} />}
      isEmpty={patient => !DETAILS.some(({ field }) => patient?.[field])}
      empty={<Notice icon="map-marker-off" message={t('alerts.care.empty')} />}
      isCompact
    >
      {patient => (
        <ListGroup>
          {DETAILS.filter(({ field }) => patient[field]).map(detail => (
            <DetailRow
              key={detail.field}
              detail={detail}
              value={patient[detail.field]}
            />
          ))}
        </ListGroup>
      )}
    </QueryState>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});

export default CareDetails;
