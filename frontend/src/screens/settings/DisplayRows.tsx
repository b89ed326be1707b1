import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui';
import { LANGUAGES, TEXT_SIZES, THEMES } from '@/store/preferences';
import { usePreference, useStores } from '@/store/StoresContext';

import { OptionRow } from './OptionRow';

export function DisplayRows() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  return (
    <>
      <OptionRow
        icon="moon"
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={usePreference('theme')}
        onChange={(theme) => preferences.update({ theme })}
      />
      <OptionRow
        icon="textSize"
        label={t('settings.textSize')}
        options={TEXT_SIZES.map((value) => ({ value, label: t(`settings.textSizes.${value}`) }))}
        value={usePreference('textSize')}
        onChange={(textSize) => preferences.update({ textSize })}
      />
      <OptionRow
        icon="languages"
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={usePreference('language')}
        onChange={(language) => preferences.update({ language })}
      />
      <SwitchRow
        icon="vibrate"
        title={t('settings.haptics')}
        isOn={usePreference('isHapticsEnabled')}
        onChange={(isHapticsEnabled) => preferences.update({ isHapticsEnabled })}
      />
    </>
  );
}
