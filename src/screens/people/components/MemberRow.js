import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MemberStatusChip from '@components/MemberStatusChip';
import { Avatar, GroupedRow, Icon, ListRow } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { colors, radii, spacing } from '@theme';

const AlertBadge = ({ iconSize, style }) => {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('people.list.openAlert')}
      style={[styles.alertBadge, style]}
    >
      <Icon name="alarm-light" size={iconSize} color="onDark" />
    </View>
  );
};

/** With large text the row has no avatar, so the alert badge moves to its end. */
const MemberRow = ({
  member,
  subtitle,
  hasAlert,
  isFirst,
  isLast,
  onSelect,
}) => {
  const { hasLargeText } = useLayout();

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        name={member.displayName}
        subtitle={subtitle}
        leading={
          <View>
            <Avatar member={member} />
            {hasAlert && (
              <AlertBadge iconSize={14} style={styles.avatarCorner} />
            )}
          </View>
        }
        trailing={hasAlert && hasLargeText && <AlertBadge iconSize={28} />}
        statusChip={<MemberStatusChip member={member} />}
        onPress={() => onSelect(member.id)}
        testID="member-row"
      />
    </GroupedRow>
  );
};

const styles = StyleSheet.create({
  alertBadge: {
    backgroundColor: colors.danger,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    borderWidth: 2,
    padding: 3,
  },
  avatarCorner: {
    bottom: -spacing.xs,
    position: 'absolute',
    right: -spacing.xs,
  },
});

export default memo(MemberRow);
