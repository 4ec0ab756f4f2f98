import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

export function CreateFacilityButton({ variant }: { variant: 'primary' | 'secondary' }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="plus"
      label={t('facility.create')}
      onPress={() => navigation.navigate('FacilityEditor')}
    />
  );
}
