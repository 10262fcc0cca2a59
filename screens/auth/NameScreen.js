import { profileEdit } from '@hereabouts/domain/schemas/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { WelcomeFrame } from '../../component/auth/WelcomeFrame';
import { BoundField } from '../../component/common/BoundField';
import { Button } from '../../component/common/Button';
import { Callout } from '../../component/common/Callout';
import { TextBox } from '../../component/common/TextBox';
import { useAccount, useEditProfile } from '../../hooks/useAccount';

export default function NameScreen() {
  const { user, organisation } = useAccount();
  const save = useEditProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileEdit),
    defaultValues: { name: user.name },
  });
  const submit = handleSubmit((fields) => save.mutate(fields));

  return (
    <WelcomeFrame
      title="What's your name?"
      message={`This is how your colleagues at ${organisation.name} will find you.`}
    >
      <BoundField
        titled
        control={control}
        name="name"
        as={TextBox}
        label="Full name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <Callout message={save.error?.message} />
      <Button
        label="Get started"
        iconAfter="arrow-forward"
        busy={save.isPending}
        onPress={submit}
      />
    </WelcomeFrame>
  );
}
