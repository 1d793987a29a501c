import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  IconTile,
  Screen,
  SegmentedControl,
  Typography,
} from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';
import CodeSignInForm from './components/CodeSignInForm';
import PasswordSignInForm from './components/PasswordSignInForm';

const MIN_HEIGHT_FOR_LARGE_LOGO = 720;

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { height, hasLargeText, hasTwoPanes } = useLayout();
  const hasLargeLogo =
    hasTwoPanes || (height >= MIN_HEIGHT_FOR_LARGE_LOGO && !hasLargeText);
  const methods = useAdapters().deviceInfo.isTv
    ? ['code', 'email']
    : ['email', 'code'];
  const [method, setMethod] = useState(methods[0]);
  // Both forms live here, so that switching between them keeps what was typed.
  const passwordForm = useForm({ defaultValues: { email: '', password: '' } });
  const codeForm = useForm({ defaultValues: { code: '' } });

  const signUpButton = (
    <Button
      label={t('auth.signIn.createAccount')}
      variant="tinted"
      onPress={() => navigation.navigate('SignUp')}
      style={hasTwoPanes ? styles.paneSignUp : styles.bottomSignUp}
    />
  );

  const brand = (
    <View style={[styles.brand, hasTwoPanes && styles.centered]}>
      <View style={hasLargeLogo ? styles.stackedLogo : styles.inlineLogo}>
        <IconTile icon="bell" size={hasLargeLogo ? 80 : 48} isFilled />
        <Typography role="heading" variant="display">
          {t('common.appName')}
        </Typography>
      </View>
      <Typography color="textMuted" align="center">
        {t('auth.signIn.tagline')}
      </Typography>
      {hasTwoPanes && signUpButton}
    </View>
  );

  return (
    <Screen width="form" aside={brand}>
      <Card isForm style={hasTwoPanes && styles.centered}>
        <SegmentedControl
          options={methods.map(value => ({
            value,
            label: t(`auth.signIn.method.${value}`),
          }))}
          value={method}
          onChange={setMethod}
        />
        {method === 'email' ? (
          <PasswordSignInForm form={passwordForm} />
        ) : (
          <CodeSignInForm form={codeForm} />
        )}
      </Card>
      {!hasTwoPanes && signUpButton}
    </Screen>
  );
};

const styles = StyleSheet.create({
  centered: { marginVertical: 'auto' },
  paneSignUp: { marginTop: spacing.xl },
  bottomSignUp: { marginTop: 'auto' },
  stackedLogo: {
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xxxl,
  },
  inlineLogo: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  brand: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
});

export default SignInScreen;
