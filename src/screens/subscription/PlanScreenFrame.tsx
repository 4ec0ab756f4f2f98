import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { OfflineBanner } from '../sync/OfflineBanner';

interface PlanScreenFrameProps {
  footer?: ReactNode;
  children: ReactNode;
}

export function PlanScreenFrame({ footer, children }: PlanScreenFrameProps) {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner message={t('offline')} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
