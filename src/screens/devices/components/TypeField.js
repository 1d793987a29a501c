import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '@components/ui';
import { DEVICE_TYPES, isGatewayDeviceType } from '@utils/devices';

const TypeField = ({ control }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field } = useController({ control, name: 'type' });
  const buildOption = type => ({
    value: type,
    icon: DEVICE_TYPES[type].icon,
    tone: DEVICE_TYPES[type].tone,
    label: t(`devices.type.${type}`),
    subtitle: t(`devices.typeHint.${type}`),
  });
  const { icon, tone, label, subtitle } = buildOption(field.value);

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('devices.form.type')}
        options={Object.keys(DEVICE_TYPES)
          .filter(isGatewayDeviceType)
          .map(buildOption)}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
};

export default TypeField;
