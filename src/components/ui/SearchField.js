import { useTranslation } from 'react-i18next';
import { LIMITED_FONT_SCALE } from './FontScaleLimit';
import IconButton from './IconButton';
import TextField from './TextField';

const SearchField = ({ value, onChangeText, placeholder, ...fieldProps }) => {
  const { t } = useTranslation();
  return (
    <TextField
      aria-label={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      icon="magnify"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            variant="muted"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...fieldProps}
    />
  );
};

export default SearchField;
