import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LANGUAGE_NAMES, useLanguagePicker } from '../../components/language-picker';
import { useLocalizer } from '../../hooks/use-localizer';
import { Icon } from '../../ui/icon';
import { MAX_HEADER_FONT_SCALE, Text } from '../../ui/text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useSurfaceStyle } from '../../ui/use-surface-style';

export function LanguageButton(): ReactElement {
  const { t, language } = useLocalizer();
  const surfaceStyle = useSurfaceStyle();
  const openLanguagePicker = useLanguagePicker();
  return (
    <Touchable
      aria-label={t('onboarding.changeLanguage', { language: LANGUAGE_NAMES[language] })}
      onPress={openLanguagePicker}
      style={[surfaceStyle, styles.button]}
    >
      <Icon icon={Languages} size={16} />
      <Text variant="control" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {LANGUAGE_NAMES[language]}
      </Text>
      <Icon icon={ChevronDown} size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
