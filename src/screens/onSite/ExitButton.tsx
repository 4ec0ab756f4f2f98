import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { AccessRecord } from '../../domain/types';
import { getVisitorLabel } from '../../domain/visitorKeys';

interface ExitButtonProps {
  entry: AccessRecord;
  onExit: (entry: AccessRecord) => void;
}

export function ExitButton({ entry, onExit }: ExitButtonProps) {
  const { t } = useTranslation('onSite');
  return (
    <Button
      label={t('exit.button')}
      aria-label={t('exit.buttonLabel', { visitor: getVisitorLabel(entry) })}
      variant="tinted"
      isCompact
      onPress={() => onExit(entry)}
    />
  );
}
