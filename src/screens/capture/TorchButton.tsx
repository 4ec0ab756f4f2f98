import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps) {
  const { t } = useTranslation('capture');
  return (
    <IconButton
      icon={isOn ? 'flashlight-off' : 'flashlight'}
      label={t(isOn ? 'camera.torchOff' : 'camera.torchOn')}
      variant={isOn ? 'primary' : 'plain'}
      onPress={() => onChange(!isOn)}
    />
  );
}
