import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { useLocalizer } from '../hooks/use-localizer';
import { SearchField } from '../ui/search-field';
import { spacing } from '../ui/tokens';

const MAX_SEARCH_LENGTH = 200;

interface SearchBarProps extends Pick<TextInputProps, 'placeholder' | 'autoCapitalize'> {
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
}

/** A search field with the screen margins, above a list. */
export function SearchBar(props: SearchBarProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('common.search')}
        clearLabel={t('common.clearSearch')}
        maxLength={MAX_SEARCH_LENGTH}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
