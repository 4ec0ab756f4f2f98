import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

/** Says that a form opened with an earlier draft. For a `Screen`'s banner slot. */
export function DraftBanner({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="history"
      message={t('draft.restored')}
      action={{ label: t('draft.clear'), onPress: onClear }}
    />
  );
}
