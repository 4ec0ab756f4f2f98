import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';

interface PlanScreenFrameProps {
  footer?: ReactNode;
  children: ReactNode;
}

export function PlanScreenFrame({ footer, children }: PlanScreenFrameProps) {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      banner={
        !isOnline && <Banner tone="warning" icon="cloud-off-outline" message={t('offline')} />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
