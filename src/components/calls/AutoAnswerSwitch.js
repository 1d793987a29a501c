import { useTranslation } from 'react-i18next';
import { useAutoAnswerRuleList } from '@api/services/autoAnswerRules';
import { ListRow, Skeleton } from '@components/ui';
import { useCurrentMember } from '@store/sessionStore';
import { radii } from '@theme';
import AutoAnswerRuleRow from './AutoAnswerRuleRow';

/** A list row with the signed-in staff member's own auto-answer rule for one patient. */
const AutoAnswerSwitch = ({ patientId }) => {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const rulesQuery = useAutoAnswerRuleList(patientId, { staffId: member.id });
  const rule = rulesQuery.data?.[0];
  const rowProps = {
    icon: 'phone-check',
    title: t('calls.autoAnswer.ownTitle'),
    subtitle: t('calls.autoAnswer.ownSubtitle'),
  };

  if (rule) {
    return <AutoAnswerRuleRow rule={rule} {...rowProps} />;
  }
  if (rulesQuery.isError) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('calls.autoAnswer.loadFailed')}
        onPress={() => rulesQuery.refetch()}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={<Skeleton width={52} height={32} radius={radii.pill} />}
    />
  );
};

export default AutoAnswerSwitch;
