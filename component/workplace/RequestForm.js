import { answersTo } from '@hereabouts/domain/serviceAnswers';
import { counted } from '@hereabouts/domain/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { SERVICE_TOPIC } from '../../constants/workplace';
import { useSendRequest } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Hero } from '../common/Hero';
import { HeroHeading } from '../common/HeroHeading';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScreenBody';
import { UnsavedGuard } from '../common/UnsavedGuard';
import { AnswerField } from './AnswerField';

export function RequestForm({ service }) {
  const navigation = useNavigation();
  const send = useSendRequest();
  // Made here, so that trying again after a timeout sends nothing twice.
  const [id] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(answersTo(service.fields)),
    // The answer to a question that an admin has just removed goes with it.
    shouldUnregister: true,
  });
  const started = Object.values(useWatch({ control })).some((answer) => answer !== '');
  const faults = Object.keys(formState.errors).length;

  // An effect, so that the guard below has stood down by now.
  useEffect(() => {
    if (send.isSuccess) navigation.replace('OwnRequests');
  }, [send.isSuccess, navigation]);

  return (
    <Screen
      back
      title="New request"
      footer={
        <>
          <Callout
            message={faults > 0 ? `Check ${counted(faults, 'answer')} above.` : send.error?.message}
          />
          <Button
            label="Send request"
            needsConnection
            busy={send.isPending}
            onPress={handleSubmit((payload) => send.mutate({ id, serviceId: service.id, payload }))}
          />
        </>
      }
    >
      <UnsavedGuard unsaved={started && !send.isSuccess} />
      <ScrollBody>
        <Hero>
          <HeroHeading
            eyebrow="Service"
            title={service.name}
            caption={service.description}
            icon={SERVICE_TOPIC[service.topic].icon}
          />
        </Hero>
        <Card gap={18}>
          {service.fields.map((field) => (
            <AnswerField key={field.key} control={control} field={field} />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
