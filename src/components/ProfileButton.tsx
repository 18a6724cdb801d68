import { useTranslation } from 'react-i18next';

import { usePhotoSource } from '../api/photos';
import { openTab } from '../navigation/navigationRef';
import { useServerState, useUser } from '../store/serverStateStore';
import { Avatar } from './Avatar';
import { Touchable } from './Touchable';

/** The avatar in the header of a tab. */
export function ProfileButton() {
  const { t } = useTranslation();
  const { name } = useUser();
  const photo = usePhotoSource(useServerState((state) => state.captain?.photoUrl));

  return (
    <Touchable aria-label={t('shell.openProfile')} onPress={() => openTab('Profile')}>
      <Avatar name={name} photo={photo} tone="dark" />
    </Touchable>
  );
}
