import { Card, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

const TOPICS = ['confirmed', 'deadline', 'option', 'offline', 'routine', 'reminder', 'account'];

export function Questions() {
  const { t } = useText();
  return TOPICS.map((topic) => (
    <Card key={topic} className="gap-1">
      <Text variant="strong" heading={2}>
        {t(`help.faq.${topic}.question`)}
      </Text>
      <Text>{t(`help.faq.${topic}.answer`)}</Text>
    </Card>
  ));
}
