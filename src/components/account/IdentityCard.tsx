import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePhotoSource } from '../../api/photos';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServerState, useUser } from '../../store/serverStateStore';
import { spacing } from '../../themes';
import { formatPhone } from '../../utils/format';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { RoleSwitch } from './RoleSwitch';

export function IdentityCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, phone } = useUser();
  const photo = usePhotoSource(useServerState((state) => state.captain?.photoUrl));

  return (
    <Card>
      <Row gap={spacing.card}>
        <Avatar name={name} photo={photo} size={64} />
        <View style={styles.texts}>
          <Text variant="heading">{name}</Text>
          <Text variant="figureSmall" color="textSecondary">
            {formatPhone(phone)}
          </Text>
        </View>
        <IconButton
          icon={Pencil}
          label={t('account.editName.title')}
          onPress={() => navigation.navigate('EditName')}
        />
      </Row>
      <RoleSwitch />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
