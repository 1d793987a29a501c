import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetThresholds } from '@api/services/sensors';
import FormSheetFrame from '@components/FormSheetFrame';
import { FormField } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { showToast } from '@store/toastStore';
import { spacing } from '@theme';
import { createSubmitHandler } from '@utils/forms';
import { parseThreshold } from '@utils/sensors';

import { THRESHOLD_ICONS } from './thresholdIcons';

const parseThresholds = values => ({
  highThreshold: parseThreshold(values.highThreshold),
  lowThreshold: parseThreshold(values.lowThreshold),
});

const ThresholdSheet = ({ sensor, onClose }) => {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const update = useSetThresholds(sensor.id);
  const form = useForm({
    defaultValues: {
      highThreshold: String(sensor.highThreshold ?? ''),
      lowThreshold: String(sensor.lowThreshold ?? ''),
    },
  });
  const submit = createSubmitHandler(form, async values => {
    await update.mutateAsync(parseThresholds(values));
    onClose();
    showToast(t('sensors.thresholds.saved'));
  });

  const validateNumber = text =>
    !Number.isNaN(parseThreshold(text)) || t('sensors.thresholds.notNumber');
  const validateOrder = (_text, values) => {
    const { highThreshold, lowThreshold } = parseThresholds(values);
    const isReversed =
      (highThreshold ?? Infinity) <= (lowThreshold ?? -Infinity);
    return !isReversed || t('sensors.thresholds.order');
  };
  const renderField = (name, validate) => (
    <FormField
      control={form.control}
      name={name}
      rules={{ validate }}
      label={`${t(`sensors.thresholds.${name}`)} (${t(`sensors.unit.${sensor.kind}`)})`}
      icon={THRESHOLD_ICONS[name]}
      placeholder={t('sensors.thresholds.noLimit')}
      inputMode="decimal"
      onSubmitEditing={submit}
      style={hasTwoPanes && styles.column}
    />
  );

  return (
    <FormSheetFrame
      form={form}
      onClose={onClose}
      title={t('sensors.thresholds.title')}
      subtitle={t('sensors.thresholds.hint')}
      onSubmit={submit}
    >
      <View style={[styles.fields, hasTwoPanes && styles.row]}>
        {renderField('highThreshold', { validateNumber, validateOrder })}
        {renderField('lowThreshold', validateNumber)}
      </View>
    </FormSheetFrame>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});

export default ThresholdSheet;
