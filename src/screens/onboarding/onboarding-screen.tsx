import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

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

export function OnboardingScreen(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { allSpecies, settings } = useAppState();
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

  const footer = (
    <>
      <Button label={t('onboarding.createTree')} isBusy={isSaving} onPress={submitForm} />
      <View style={styles.alternatives}>
        <Button variant="plain" label={t('importing.title')} onPress={() => openDataSource('/import')} />
        <Button variant="plain" label={t('backup.restore.fromBackup')} onPress={() => openDataSource('/restore')} />
      </View>
    </>
  );
  return (
    <Screen header={<LanguageButton />} footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>
        <PedigreeIllustration speciesKey={allSpecies.find(({ id }) => id === speciesId)?.builtInKey ?? null} />
        <HeroHeading title={t('onboarding.title')} message={t('onboarding.subtitle')} />
        <TreeNameField form={form} />
        <TreeSpeciesField form={form} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: spacing.sm },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
