import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { spacing, type TextVariant } from '../../ui/tokens';

const MAX_TITLE_LENGTH = 18;

/** A long name is set in the smaller style. */
export function getNameVariant(name: string): TextVariant {
  return name.length > MAX_TITLE_LENGTH ? 'name' : 'title';
}

interface SubjectHeadingProps {
  avatar: ReactElement;
  name: string;
  details?: string;
}

/** Names the animal or the pair that a screen is about. */
export function SubjectHeading({ avatar, name, details }: SubjectHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {avatar}
      <View style={styles.texts}>
        <Text role="heading" variant={getNameVariant(name)}>
          {name}
        </Text>
        {details ? (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
