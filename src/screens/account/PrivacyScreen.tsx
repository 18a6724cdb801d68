import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

const TOPICS = [
  { key: 'identity', icon: UserRound, tone: 'success' },
  { key: 'trips', icon: Route, tone: 'accent' },
  { key: 'location', icon: MapPin, tone: 'pending' },
  { key: 'messages', icon: MessageCircle, tone: 'success' },
  { key: 'captain', icon: IdCard, tone: 'neutral' },
] as const;

const DELETION_PARAGRAPHS = ['erased', 'kept', 'safetyReport'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('account.privacy.title')} subtitle={t('account.privacy.detail')}>
      {TOPICS.map(({ key, icon, tone }) => (
        <Card key={key}>
          <ListRow flush icon={icon} tone={tone} title={t(`account.privacy.${key}.title`)} />
          <Text color="textSecondary">{t(`account.privacy.${key}.text`)}</Text>
        </Card>
      ))}
      <Card>
        <ListRow flush icon={Trash} tone="failed" title={t('account.privacy.deletion')} />
        {DELETION_PARAGRAPHS.map((key) => (
          <Text key={key} color="textSecondary">
            {t(`account.delete.${key}`)}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
