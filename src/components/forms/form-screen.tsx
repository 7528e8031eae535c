import { useRouter } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useLocalizer } from '../../hooks/use-localizer';
import { HeaderButton } from '../../ui/header-button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollContent } from '../../ui/scroll-content';
import { sizes, spacing } from '../../ui/tokens';
import { ScrollToFieldContext } from './field-frame';

interface FormScreenProps {
  title: string;
  /** Absent while the form's record is loading. */
  onSave?: () => void;
  isSaving?: boolean;
  children: ReactNode;
}

/** A modal form with Cancel and Save in its header, where the keyboard cannot cover them. */
export function FormScreen({ title, onSave, isSaving = false, children }: FormScreenProps): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldsRef = useRef<View>(null);

  function scrollToField(fieldView: View): void {
    if (!fieldsRef.current) return;
    Keyboard.dismiss();
    fieldView.measureLayout(fieldsRef.current, (_left, top) => scrollRef.current?.scrollTo({ y: top - sizes.row }));
  }

  const header = (
    <ScreenHeader
      title={title}
      leading={<HeaderButton label={t('common.cancel')} onPress={() => router.back()} />}
      trailing={
        onSave ? <HeaderButton label={t('common.save')} isProminent isDisabled={isSaving} onPress={onSave} /> : null
      }
    />
  );

  return (
    <Screen header={header}>
      <ScrollContent ref={scrollRef}>
        <View ref={fieldsRef} collapsable={false} style={styles.fields}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: spacing.lg },
});
