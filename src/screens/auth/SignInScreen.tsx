import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField, getErrorMessage } from '../../components/form';
import { Banner, Button, Text, usePendingPress } from '../../components/ui';
import type { AuthScreenProps } from '../../navigation/types';
import { selectHasSessionExpired, signIn, useAppDispatch, useAppSelector } from '../../store';
import { spacing } from '../../styles';
import { AuthLayout } from './AuthLayout';
import { createSignInSchema } from './authSchemas';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const form = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: '', password: '' },
  });
  const errorMessage = form.formState.errors.root?.message;

  const submission = usePendingPress(
    form.handleSubmit(async credentials => {
      try {
        await dispatch(signIn(credentials));
      } catch (error) {
        form.setError('root', { message: getErrorMessage(error) });
      }
    }),
  );

  return (
    <AuthLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      {hasSessionExpired && !errorMessage && (
        <Banner tone="warning" icon="clock-outline" message={t('signIn.sessionExpired')} />
      )}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        testID="sign-in-email"
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('password')}
        icon="lock-outline"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submission.handlePress}
        testID="sign-in-password"
      />
      {errorMessage ? (
        <Banner tone="danger" icon="alert-circle-outline" title={errorMessage} />
      ) : null}
      <Button
        label={t('signIn.submit')}
        loading={submission.isPending}
        onPress={submission.handlePress}
        style={styles.submit}
        testID="sign-in-submit"
      />
      <View style={styles.prompt}>
        <Text variant="secondary" color="textSecondary">
          {t('signIn.invited')}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('signIn.enterCode')}
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
      </View>
      <View style={[styles.prompt, styles.registration]}>
        <Text variant="secondary" color="textSecondary">
          {t('signIn.newHere')}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('signIn.createAccount')}
          onPress={() => navigation.navigate('CreateAccount')}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.sm },
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  registration: { marginTop: 'auto' },
});
