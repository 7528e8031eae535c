import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormField } from '../../components/forms/use-form-field';
import type { BreederProfile } from '../../domain/settings/settings';
import { useLocalizer } from '../../hooks/use-localizer';
import type { OperationHandle } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { getPhotoPath, PHOTO_STAGING_DIRECTORY } from '../../operations/photos/photo-paths';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { lightColors, radii, sizes, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const LOGO_SIZE = 64;

/** The background is white in dark mode too, as it is on the certificate. */
function LogoPreview({ fileName, isStaged }: { fileName: string; isStaged: boolean }): ReactElement {
  const { database, fileStore } = useServices();
  const directory = isStaged ? PHOTO_STAGING_DIRECTORY : database.getDataDirectory();
  return (
    <View style={styles.preview}>
      <Image
        source={{ uri: fileStore.getUri(getPhotoPath(directory, fileName)) }}
        contentFit="contain"
        accessibilityIgnoresInvertColors
        style={styles.logo}
      />
    </View>
  );
}

interface LogoFieldProps {
  form: UseFormReturn<BreederProfile>;
  logoPicker: OperationHandle<[]>;
}

export function LogoField({ form, logoPicker }: LogoFieldProps): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  const { value: fileName, setValue } = useFormField({ form, name: 'logoFileName' });
  const isStaged = fileName !== form.formState.defaultValues?.logoFileName;
  return (
    <RowGroup>
      <ListRow
        leading={
          fileName ? (
            <LogoPreview fileName={fileName} isStaged={isStaged} />
          ) : (
            <IconTile icon={ImagePlus} size={LOGO_SIZE} />
          )
        }
        title={t(fileName ? 'certificate.profile.changeLogo' : 'certificate.profile.addLogo')}
        subtitle={t('certificate.profile.logoHint')}
        trailing={logoPicker.isPending ? <ActivityIndicator color={colors.primary} /> : null}
        onPress={() => logoPicker.run()}
      />
      {fileName ? (
        <ListRow isDestructive title={t('certificate.profile.removeLogo')} onPress={() => setValue(null)} />
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    padding: spacing.xs,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: lightColors.border,
    backgroundColor: lightColors.surface,
  },
  logo: { flex: 1 },
});
