import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '../hooks/use-localizer';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { spacing } from '../ui/tokens';

interface CreateFromSearchRowProps {
  name: string;
  subtitle: string;
  onPress: () => void;
  /** Rows with options for the new record. */
  children?: ReactNode;
}

/** For the header of a picker's list: offers to create a record that has the typed `name`. */
export function CreateFromSearchRow({ name, subtitle, onPress, children }: CreateFromSearchRowProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <RowGroup style={styles.group}>
      <ListRow
        title={t('animals.picker.create', { name })}
        subtitle={subtitle}
        leading={<IconTile icon={Plus} size={40} />}
        onPress={onPress}
      />
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.md },
});
