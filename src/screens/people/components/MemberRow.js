import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MemberStatusChip from '@components/MemberStatusChip';
import { Avatar, GroupedRow, Icon, ListRow } from '@components/ui';
import { colors, radii, spacing } from '@theme';

const MemberRow = ({
  member,
  subtitle,
  hasAlert,
  isFirst,
  isLast,
  onSelect,
}) => {
  const { t } = useTranslation();

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={member.displayName}
        subtitle={subtitle}
        leading={
          <View>
            <Avatar member={member} />
            {hasAlert && (
              <View
                role="img"
                aria-label={t('people.list.openAlert')}
                style={styles.alertBadge}
              >
                <Icon name="alarm-light" size={14} color="onDark" />
              </View>
            )}
          </View>
        }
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
    bottom: -spacing.xs,
    padding: 3,
    position: 'absolute',
    right: -spacing.xs,
  },
});

export default memo(MemberRow);
