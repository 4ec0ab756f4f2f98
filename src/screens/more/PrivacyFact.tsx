import { useTranslation } from 'react-i18next';

import { Fact } from '../../components/Fact';

const ICON_BY_TOPIC = {
  stored: 'clipboard-text-outline',
  readers: 'account-group-outline',
  scope: 'shield-check-outline',
  location: 'map-marker-off-outline',
  storage: 'cellphone-lock',
  retention: 'archive-outline',
  scanner: 'qrcode-scan',
} as const;

export function PrivacyFact({ topic }: { topic: keyof typeof ICON_BY_TOPIC }) {
  const { t } = useTranslation('more');
  return (
    <Fact
      icon={ICON_BY_TOPIC[topic]}
      title={t(`privacy.${topic}.title`)}
      text={t(`privacy.${topic}.text`)}
    />
  );
}
