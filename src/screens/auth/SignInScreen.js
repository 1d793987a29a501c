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

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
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
          <IconTile icon="bell" size={80} isFilled />
          <Typography role="heading" variant="display">
            {t('common.appName')}
          </Typography>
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
    justifyContent: 'center',
    paddingTop: spacing.sm,
  },
  landscapeContent: { alignItems: 'center', flexDirection: 'row' },
  landscapeColumn: { flex: 1 },
  landscapeSignUp: { marginTop: spacing.xl },
  brand: { alignItems: 'center', gap: spacing.sm },
});

export default SignInScreen;
