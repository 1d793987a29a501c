import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetNurseRoute } from '@api/services/nurseRoutes';
import MemberPickerSheet from '@components/MemberPickerSheet';
import {
  Button,
  CheckRow,
  FormError,
  ListGroup,
  SwitchRow,
} from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { showToast } from '@store/toastStore';
import { createSubmitHandler } from '@utils/forms';

const RouteSheet = ({ nurseRoute, routeCount, onClose }) => {
  const { t } = useTranslation();
  const { isShort, hasLargeText } = useLayout();
  // The footer does not scroll, so it must leave room for the list.
  const hasTallFooter = !isShort && !hasLargeText;
  const setNurseRoute = useSetNurseRoute(nurseRoute.deviceId);
  const form = useForm({
    defaultValues: { staffIds: nurseRoute.staffIds, appliesToAll: false },
  });
  const { field } = useController({ control: form.control, name: 'staffIds' });
  const { value: staffIds, onChange: setStaffIds } = field;

  const toggleStaff = ({ id }) =>
    setStaffIds(
      staffIds.includes(id)
        ? staffIds.filter(staffId => staffId !== id)
        : [...staffIds, id],
    );

  const submit = createSubmitHandler(form, async values => {
    await setNurseRoute.mutateAsync(values);
    showToast(t('alerts.routing.saved'));
    onClose();
  });

  const applyToAllSwitch = routeCount > 1 && (
    <Controller
      control={form.control}
      name="appliesToAll"
      render={({ field: { value, onChange } }) => (
        <ListGroup>
          <SwitchRow
            title={t('alerts.routing.applyToAll', {
              total: routeCount,
            })}
            subtitle={t('alerts.routing.applyToAllHint')}
            isOn={value}
            onChange={onChange}
          />
        </ListGroup>
      )}
    />
  );

  return (
    <MemberPickerSheet
      isVisible
      isMultiple
      title={nurseRoute.deviceLabel}
      subtitle={t('alerts.routing.question', { name: nurseRoute.patientName })}
      filter={member => member.role === 'staff'}
      selectedIds={staffIds}
      onSelect={toggleStaff}
      onClose={onClose}
      footer={
        <>
          {hasTallFooter && applyToAllSwitch}
          <FormError control={form.control} />
          <Button
            label={t('common.save')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {!hasTallFooter && applyToAllSwitch}
      <ListGroup>
        <CheckRow
          title={t('alerts.routing.everyone')}
          icon="account-group"
          isChecked={staffIds.length === 0}
          onPress={() => setStaffIds([])}
        />
      </ListGroup>
    </MemberPickerSheet>
  );
};

export default RouteSheet;
