import { CODE_LENGTH, CODE_LIFE_MIN } from '@hereabouts/domain/schemas/account';
import { useState } from 'react';
import { CodeInput } from '../../component/auth/CodeInput';
import { WelcomeFrame } from '../../component/auth/WelcomeFrame';
import { Button } from '../../component/common/Button';
import { Callout } from '../../component/common/Callout';
import { Row } from '../../component/common/Layout';
import { useStartSignIn, useVerifyCode } from '../../hooks/useSignInSteps';
import { showDone, showFailure } from '../../utils/toast';

export default function CodeScreen({ navigation, route }) {
  const { channel, ...request } = route.params;
  const sentTo =
    channel === 'sms'
      ? `your phone, or to ${request.email} if we have no number for you`
      : request.email;
  const [code, setCode] = useState('');
  const verify = useVerifyCode();
  const resend = useStartSignIn();

  function enter(typed) {
    setCode(typed);
    if (typed.length === CODE_LENGTH && typed !== code) verify.mutate({ ...request, code: typed });
  }

  function startOver() {
    setCode('');
    verify.reset();
    showDone('We sent a new code');
  }

  return (
    <WelcomeFrame
      title="Enter your code"
      message={`We sent six digits to ${sentTo}. They work for ${CODE_LIFE_MIN} minutes.`}
    >
      <CodeInput label="Sign-in code" value={code} onChange={enter} />
      <Callout message={verify.error?.message} />
      <Button
        label="Sign in"
        busy={verify.isPending}
        disabled={code.length < CODE_LENGTH}
        onPress={() => verify.mutate({ ...request, code })}
      />
      <Row wrap justify="space-between">
        <Button label="Use another address" kind="link" compact onPress={navigation.goBack} />
        <Button
          label="Send a new code"
          kind="link"
          compact
          busy={resend.isPending}
          onPress={() => resend.mutate(request, { onSuccess: startOver, onError: showFailure })}
        />
      </Row>
    </WelcomeFrame>
  );
}
