import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSupportActions } from '../../hooks/useSupportActions';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';

export function ContactCards() {
  const { t } = useTranslation();
  const { callHelpline, messageSupport } = useSupportActions();

  return (
    <Row>
      <ContactCard
        icon={Phone}
        title={t('help.callHelpline')}
        detail={t('help.helplineDetail')}
        onPress={callHelpline}
      />
      <ContactCard
        icon={MessageCircle}
        title={t('help.messageUs')}
        detail={t('help.messageDetail')}
        onPress={messageSupport}
      />
    </Row>
  );
}

type ContactCardProps = { icon: LucideIcon; title: string; detail: string; onPress: () => void };

function ContactCard({ icon, title, detail, onPress }: ContactCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone="success" />
      <View>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch' },
});
