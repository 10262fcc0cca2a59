import { signInStart } from '@hereabouts/domain/schemas/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { WelcomeFrame } from '../../component/auth/WelcomeFrame';
import { BoundField } from '../../component/common/BoundField';
import { Button } from '../../component/common/Button';
import { Callout } from '../../component/common/Callout';
import { TextBox } from '../../component/common/TextBox';
import { useDevice } from '../../context/DeviceContext';
import { useSignIn } from '../../context/SignInContext';
import { useBrowserSignOn, useFinishSignOn, useStartSignIn } from '../../hooks/useSignInSteps';

const FOR_STAFF = { title: 'Sign in', message: 'Use the e-mail address your company gave you.' };
const FOR_ADMINS = {
  title: 'Sign in to the console',
  message: 'For workplace admins. Use your work e-mail address.',
};

export default function SignInScreen({ navigation, forConsole }) {
  const { title, message } = forConsole ? FOR_ADMINS : FOR_STAFF;
  const { prompt } = useSignIn();
  const { signOn } = useDevice();
  const start = useStartSignIn();
  const finish = useFinishSignOn();
  const browse = useBrowserSignOn('signIn', finish.mutate);
  const steps = [start, browse, finish];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInStart),
    defaultValues: { email: prompt?.email ?? '', console: forConsole },
  });

  function proceed({ method, channel, ...attempt }, request) {
    if (method === 'code') navigation.navigate('Code', { ...request, channel });
    else if (attempt.opensIn === 'web_view' && signOn.WebPage)
      navigation.navigate('SignOn', attempt);
    else browse.mutate(attempt);
  }

  const submit = handleSubmit((request) => {
    for (const step of steps) step.reset();
    start.mutate(request, { onSuccess: proceed });
  });

  return (
    <WelcomeFrame title={title} message={prompt?.message ?? message}>
      <BoundField
        titled
        control={control}
        name="email"
        as={TextBox}
        label="Work e-mail"
        icon="mail-outline"
        placeholder="you@company.com"
        maxFontSizeMultiplier={1.3}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Callout message={steps.find((step) => step.error)?.error.message} />
      <Button
        label="Continue"
        iconAfter="arrow-forward"
        busy={steps.some((step) => step.isPending)}
        onPress={submit}
      />
    </WelcomeFrame>
  );
}
