import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { RowText } from '../../ui/row-text';
import { spacing } from '../../ui/tokens';

interface QuestionFrameProps {
  title: string;
  hint?: string;
  isAnswered: boolean;
  children: ReactNode;
}

export function QuestionFrame({ title, hint, isAnswered, children }: QuestionFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View accessible role="heading" style={styles.heading}>
        <Icon icon={isAnswered ? CircleCheck : CircleQuestionMark} color={isAnswered ? 'primary' : 'warning'} />
        <RowText title={title} titleVariant="bodyStrong" subtitle={hint} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.md, paddingVertical: spacing.xs },
  heading: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
