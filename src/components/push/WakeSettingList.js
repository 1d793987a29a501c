import { useTranslation } from 'react-i18next';
import {
  Button,
  ListGroup,
  ListRow,
  QueryState,
  SkeletonList,
  StatusChip,
} from '@components/ui';
import { useWakeSettings } from '@hooks/useWakeSettings';

const SETTING_ICONS = {
  canNotify: 'bell-ring',
  canUseFullScreen: 'cellphone-lock',
  isBatteryExempt: 'battery-heart-variant',
  canOpenFromBackground: 'open-in-app',
};

const WakeSettingList = () => {
  const { t } = useTranslation();
  const { query, settingNames, requestSetting } = useWakeSettings();

  const renderSetting = (name, isOn) => {
    const title = t(`push.setting.${name}.title`);
    return (
      <ListRow
        key={name}
        icon={SETTING_ICONS[name]}
        tone={isOn ? 'primary' : 'warning'}
        title={title}
        subtitle={t(`push.setting.${name}.${isOn ? 'purpose' : 'risk'}`)}
        accessory={
          isOn ? (
            <StatusChip
              icon="check-circle"
              tone="success"
              label={t('push.setting.on')}
            />
          ) : (
            <Button
              size="small"
              label={t('push.setting.turnOn')}
              accessibilityLabel={t('push.setting.turnOnLabel', {
                name: title,
              })}
              onPress={() => requestSetting(name)}
            />
          )
        }
      />
    );
  };

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList rowCount={settingNames.length} />}
      isCompact
    >
      {settings => (
        <ListGroup>
          {settingNames.map(name => renderSetting(name, settings[name]))}
        </ListGroup>
      )}
    </QueryState>
  );
};

export default WakeSettingList;
