import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { IconCircle } from '../../components/IconCircle';
import { Mail, RefreshCw, TriangleAlert } from '../../components/icons';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { ScreenBody, ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { useSignIn } from '../../hooks/useSignIn';
import { showToast } from '../../stores/toastStore';

const normalizeCode = (text) => text.normalize('NFKC').replace(/[\s-]/g, '');

function StepPanel({ icon, title, text, children }) {
  return (
    <Panel>
      <IconCircle icon={icon} size={48} />
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="$textSecondary">{text}</AppText>
      {children}
    </Panel>
  );
}

function SignInError({ error }) {
  const { t } = useTranslation();
  return (
    error && (
      <Banner isAlert tone="danger" icon={TriangleAlert} text={t(`signIn.errors.${error}`)} />
    )
  );
}

function EmailStep({ signIn, form }) {
  const { t } = useTranslation();
  const submitEmail = form.handleSubmit(({ email }) => signIn.requestCode(email.trim()));
  return (
    <StepPanel icon={RefreshCw} title={t('signIn.emailTitle')} text={t('signIn.emailText')}>
      <TextField
        control={form.control}
        name="email"
        rules={{
          validate: (text) => /^\S+@\S+\.\S+$/.test(text.trim()) || t('signIn.errors.invalidEmail'),
        }}
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <SignInError error={signIn.error} />
      <PillButton title={t('signIn.sendCode')} isLoading={signIn.isBusy} onPress={submitEmail} />
    </StepPanel>
  );
}

function CodeStep({ signIn }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const submitCode = handleSubmit(({ code }) => signIn.verifyCode(normalizeCode(code)));

  async function resendCode() {
    if (await signIn.requestCode(signIn.email)) showToast(t('signIn.codeResent'));
  }

  return (
    <StepPanel
      icon={Mail}
      title={t('signIn.codeTitle')}
      text={t('signIn.codeText', { email: signIn.email })}
    >
      <TextField
        control={control}
        name="code"
        rules={{
          validate: (text) => /^\d{6}$/.test(normalizeCode(text)) || t('signIn.errors.codeFormat'),
        }}
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitCode}
        style={{ fontSize: 24, letterSpacing: 6 }}
      />
      <SignInError error={signIn.error} />
      <PillButton title={t('signIn.title')} isLoading={signIn.isBusy} onPress={submitCode} />
      <PillButton variant="ghost" size="medium" title={t('signIn.resend')} onPress={resendCode} />
      <PillButton
        variant="ghost"
        size="medium"
        title={t('signIn.changeEmail')}
        onPress={signIn.changeEmail}
      />
    </StepPanel>
  );
}

function MergeStep({ signIn }) {
  const { t } = useTranslation();
  return (
    <StepPanel
      icon={RefreshCw}
      title={t('signIn.merge.title')}
      text={t('signIn.merge.text', { email: signIn.email })}
    >
      <SignInError error={signIn.error} />
      <PillButton title={t('signIn.merge.keep')} onPress={() => signIn.answerMerge(true)} />
      <PillButton
        variant="outlined"
        title={t('signIn.merge.replace')}
        onPress={() => signIn.answerMerge(false)}
      />
    </StepPanel>
  );
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  // The form lives here so that "Use another email" shows the address again.
  const emailForm = useForm({ defaultValues: { email: '' } });
  const signIn = useSignIn(() => navigation.goBack());

  function renderStep() {
    if (signIn.isMergeAsked) return <MergeStep signIn={signIn} />;
    return signIn.email ? (
      <CodeStep signIn={signIn} />
    ) : (
      <EmailStep signIn={signIn} form={emailForm} />
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={t('signIn.title')} />
      <ScreenBody reachesBottom>{renderStep()}</ScreenBody>
    </ScreenFrame>
  );
}
