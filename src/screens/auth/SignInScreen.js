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
  const { height, isLandscape } = useLayout();
  const hasLargeLogo = isLandscape || height >= MIN_HEIGHT_FOR_LARGE_LOGO;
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
      style={isLandscape && styles.landscapeSignUp}
    />
  );

  return (
    <Screen width={isLandscape ? 'wide' : 'form'}>
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <View style={[styles.brand, isLandscape && styles.landscapeColumn]}>
          <View style={hasLargeLogo ? styles.stackedLogo : styles.inlineLogo}>
            <IconTile icon="bell" size={hasLargeLogo ? 80 : 48} isFilled />
            <Typography role="heading" variant="display">
              {t('common.appName')}
            </Typography>
          </View>
          <Typography color="textMuted" align="center">
            {t('auth.signIn.tagline')}
          </Typography>
          {isLandscape && signUpButton}
        </View>
        <Card isForm style={isLandscape && styles.landscapeColumn}>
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
      </View>
      {!isLandscape && signUpButton}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xxl,
  },
  landscapeContent: { alignItems: 'center', flexDirection: 'row' },
  landscapeColumn: { flex: 1 },
  landscapeSignUp: { marginTop: spacing.xl },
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
  brand: { alignItems: 'center', gap: spacing.sm },
});

export default SignInScreen;
