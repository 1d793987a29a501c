import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Button, ListGroup, ListRow, SectionLabel } from '@components/ui';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';

const LINKS = [
  { name: 'cameraMode', routeName: 'CameraMode', icon: 'cellphone-play' },
  {
    name: 'admin',
    routeName: 'MonitoringAdmin',
    icon: 'shield-lock',
    tone: 'held',
    isForAdmins: true,
  },
];

/** A section of rows or, with `isCompact`, one line of buttons. */
const SetupLinks = ({ isCompact = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useCurrentMember();
  const links = LINKS.filter(({ isForAdmins }) => isAdmin || !isForAdmins);

  return isCompact ? (
    <View style={styles.buttons}>
      {links.map(({ name, routeName, icon }) => (
        <Button
          key={name}
          icon={icon}
          label={t(`monitor.${name}.title`)}
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate(routeName)}
          style={styles.button}
        />
      ))}
    </View>
  ) : (
    <>
      <SectionLabel isInList>{t('monitor.list.sections.setup')}</SectionLabel>
      <ListGroup>
        {links.map(({ name, routeName, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`monitor.${name}.title`)}
            subtitle={t(`monitor.${name}.summary`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListGroup>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  button: { flexGrow: 1 },
});

export default SetupLinks;
