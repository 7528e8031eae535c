import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TreeNameField, TreeSpeciesField } from '../../components/forms/tree-fields';
import { HeroHeading } from '../../components/hero-heading';
import { getFirstGridSpeciesId } from '../../components/species-grid';
import { useAppState } from '../../hooks/use-app-state';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { createTree } from '../../operations/trees/create-tree';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { spacing } from '../../ui/tokens';
import { LanguageButton } from './language-button';
import { PedigreeIllustration } from './pedigree-illustration';

/** At a font scale of 1. In a narrower window Import and Restore need two rows, so they scroll with the form. */
const MIN_WIDTH_FOR_FIXED_ALTERNATIVES = 360;

export function OnboardingScreen(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { allSpecies, settings } = useAppState();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FIXED_ALTERNATIVES;
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues: { name: '', defaultSpeciesId: getFirstGridSpeciesId(allSpecies) },
    save: createTree,
    onSaved: () => {
      router.dismissTo('/');
      router.push('/animal-edit');
    },
  });
  const speciesId = useWatch({ control: form.control, name: 'defaultSpeciesId' });
  if (settings.hasCompletedOnboarding && !isSaving) return <Redirect href="/" />;

  function openDataSource(route: '/import' | '/restore'): void {
    // Either route creates the first tree, so leaving this form afterwards discards nothing.
    form.reset(form.getValues());
    router.navigate(route);
  }

  const alternatives = (
    <View style={styles.alternatives}>
      <Button variant="plain" label={t('importing.title')} onPress={() => openDataSource('/import')} />
      <Button variant="plain" label={t('backup.restore.fromBackup')} onPress={() => openDataSource('/restore')} />
    </View>
  );
  const footer = (
    <>
      <Button label={t('onboarding.createTree')} isBusy={isSaving} onPress={submitForm} />
      {isNarrow ? null : alternatives}
    </>
  );
  return (
    <Screen header={<LanguageButton />} footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>
        <PedigreeIllustration speciesKey={allSpecies.find(({ id }) => id === speciesId)?.builtInKey ?? null} />
        <HeroHeading title={t('onboarding.title')} message={t('onboarding.subtitle')} />
        <TreeNameField form={form} />
        <TreeSpeciesField form={form} />
        {isNarrow ? alternatives : null}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: spacing.sm },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
