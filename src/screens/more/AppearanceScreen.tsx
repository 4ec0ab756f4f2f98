import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../components/ChoiceRow';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { useErrorToast } from '../../hooks/useErrorToast';
import { LANGUAGES } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/routes';

const THEME_OPTIONS = [
  { theme: 'system', icon: 'cellphone' },
  { theme: 'light', icon: 'white-balance-sunny' },
  { theme: 'dark', icon: 'weather-night' },
] as const;

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export function AppearanceScreen({ navigation }: ScreenProps<'Appearance'>) {
  const { t } = useTranslation('more');
  const { displaySettings, updateDisplaySettings } = useDisplaySettings();
  const showErrorToast = useErrorToast();

  return (
    <Screen title={t('links.Appearance')} onBack={navigation.goBack}>
      <SectionHeader isSubtle title={t('appearance.theme')} />
      <ListGroup radioGroupLabel={t('appearance.theme')}>
        {THEME_OPTIONS.map(({ theme, icon }) => (
          <ChoiceRow
            key={theme}
            role="radio"
            icon={icon}
            label={t(`appearance.themes.${theme}`)}
            isChecked={theme === displaySettings.theme}
            onPress={() => void updateDisplaySettings({ theme }).catch(showErrorToast)}
          />
        ))}
      </ListGroup>
      <SectionHeader isSubtle title={t('appearance.language')} />
      <ListGroup radioGroupLabel={t('appearance.language')}>
        {LANGUAGE_OPTIONS.map((language) => (
          <ChoiceRow
            key={language}
            role="radio"
            label={t(`appearance.languages.${language}`)}
            isChecked={language === displaySettings.language}
            onPress={() => void updateDisplaySettings({ language }).catch(showErrorToast)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
