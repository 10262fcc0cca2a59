import { profileEdit } from '@hereabouts/domain/schemas/account';
import { useState } from 'react';
import { useAccount, useEditProfile } from '../../hooks/useAccount';
import { useChoosePhoto, useRemovePhoto } from '../../hooks/usePhoto';
import { BoundField } from '../common/BoundField';
import { Button } from '../common/Button';
import { Face } from '../common/Face';
import { Hero } from '../common/Hero';
import { Row } from '../common/Layout';
import { TextBox } from '../common/TextBox';
import { PersonHeading } from '../people/PersonHeading';
import { SettingSheet } from './SettingSheet';

function PhotoChoice({ user }) {
  const choose = useChoosePhoto();
  const remove = useRemovePhoto();
  return (
    <Row wrap>
      <Face person={user} size={56} />
      <Button
        compact
        label={user.avatarUrl ? 'Change photo' : 'Add a photo'}
        kind="soft"
        needsConnection
        busy={choose.isPending}
        onPress={choose.mutate}
      />
      {user.avatarUrl && (
        <Button
          compact
          label="Remove"
          spoken="Remove photo"
          kind="link"
          needsConnection
          busy={remove.isPending}
          onPress={remove.mutate}
        />
      )}
    </Row>
  );
}

function ProfileSheet({ user, onClose }) {
  return (
    <SettingSheet
      title="Name and photo"
      schema={profileEdit}
      values={{ name: user.name }}
      change={useEditProfile({ done: 'Saved' })}
      onClose={onClose}
    >
      {(control) => (
        <>
          <PhotoChoice user={user} />
          <BoundField
            titled
            control={control}
            name="name"
            as={TextBox}
            label="Full name"
            autoComplete="name"
            autoCapitalize="words"
          />
        </>
      )}
    </SettingSheet>
  );
}

export function ProfileSection() {
  const { user, organisation } = useAccount();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Hero>
        <PersonHeading person={user} eyebrow={organisation.name} caption={user.email} />
        <Button
          compact
          label="Edit name and photo"
          kind="glass"
          icon="create-outline"
          onPress={() => setEditing(true)}
        />
      </Hero>
      {editing && <ProfileSheet user={user} onClose={() => setEditing(false)} />}
    </>
  );
}
