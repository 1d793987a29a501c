import { useTranslation } from 'react-i18next';
import { useAdapters } from '@hooks/useAdapters';
import { setPreference, usePreferenceStore } from '@store/preferenceStore';
import { useCurrentMember } from '@store/sessionStore';
import { ListGroup } from '../ui';
import ClockStyleRow from './ClockStyleRow';
import OptionRow from './OptionRow';

const ICON_BY_ORIENTATION = {
  auto: 'screen-rotation',
  portrait: 'crop-portrait',
  landscape: 'crop-landscape',
};
const LANGUAGES = ['system', 'en', 'ja'];

const DisplaySettings = () => {
  const { t } = useTranslation();
  const { isTv } = useAdapters().deviceInfo;
  const member = useCurrentMember();
  const { language, orientation } = usePreferenceStore();

  return (
    <ListGroup>
      <ClockStyleRow member={member} />
      {!isTv && (
        <OptionRow
          icon="screen-rotation-lock"
          tone="held"
          title={t('settings.rows.orientation')}
          options={Object.entries(ICON_BY_ORIENTATION).map(([value, icon]) => ({
            value,
            icon,
            label: t(`settings.orientation.${value}`),
          }))}
          value={orientation}
          onChange={value => setPreference('orientation', value)}
        />
      )}
      <OptionRow
        icon="translate"
        tone="held"
        title={t('settings.rows.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={language}
        onChange={value => setPreference('language', value)}
      />
    </ListGroup>
  );
};

export default DisplaySettings;
