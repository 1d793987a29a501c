import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateGroup } from '@api/services/groups';
import FormSheet from '@components/FormSheet';
import { ListGroup, ListRow } from '@components/ui';
import { buildNameField, buildPhoneNumberField } from '@utils/textFields';
import { getHttpsHost } from '@utils/urls';
import TimeZoneRow from './TimeZoneRow';

const isConferenceUrlValid = text => {
  const url = text.normalize('NFKC').trim();
  return url === '' || Boolean(getHttpsHost(url));
};

const GroupFieldRow = ({ group, field, icon, summary = group[field.name] }) => {
  const { t } = useTranslation();
  const updateGroup = useUpdateGroup();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={field.label}
        subtitle={summary || t('admin.group.notSet')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <FormSheet
          title={t('admin.sections.group')}
          record={group}
          fields={[field]}
          onSave={updateGroup.mutateAsync}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

const GroupSettings = ({ group }) => {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <GroupFieldRow
        group={group}
        icon="home-heart"
        field={buildNameField({ name: 'name', label: t('admin.group.name') })}
      />
      <TimeZoneRow timeZone={group.timeZone} />
      <GroupFieldRow
        group={group}
        icon="phone"
        field={buildPhoneNumberField({
          label: t('admin.group.phoneNumber'),
          hint: t('admin.group.phoneNumberHint'),
        })}
      />
      <GroupFieldRow
        group={group}
        icon="monitor-account"
        summary={getHttpsHost(group.conferenceUrl)}
        field={{
          name: 'conferenceUrl',
          label: t('admin.group.conferenceUrl'),
          hint: t('admin.group.conferenceUrlHint'),
          rules: {
            validate: text =>
              isConferenceUrlValid(text) || t('admin.group.invalidUrl'),
          },
          icon: 'link-variant',
          placeholder: 'https://',
          inputMode: 'url',
          autoCapitalize: 'none',
          autoCorrect: false,
          maxLength: 2000,
        }}
      />
    </ListGroup>
  );
};

export default GroupSettings;
