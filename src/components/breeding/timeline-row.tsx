import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isTaskLate, type MilestoneTask } from '../../domain/breeding/milestone';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { setTaskCompletion } from '../../operations/milestones/set-task-completion';
import { Icon, type IconComponent } from '../../ui/icon';
import { rowStyles } from '../../ui/row-styles';
import { Text } from '../../ui/text';
import { type ColorName, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface TimelineContentProps {
  icon: IconComponent;
  iconColor: ColorName;
  label: string;
  dateText: string;
  isLate: boolean;
}

function TimelineContent({ icon, iconColor, label, dateText, isLate }: TimelineContentProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      <Icon icon={icon} color={iconColor} />
      <View style={styles.text}>
        <Text style={styles.label}>{label}</Text>
        <Text variant={isLate ? 'label' : 'caption'} color={isLate ? 'danger' : 'textMuted'}>
          {isLate ? t('breeding.timeline.late', { date: dateText }) : dateText}
        </Text>
      </View>
    </>
  );
}

/** A dated event that the keeper cannot tick off, such as the due date. */
export function EventRow(props: TimelineContentProps): ReactElement {
  return (
    <View accessible style={rowStyles.row}>
      <TimelineContent {...props} />
    </View>
  );
}

interface TaskRowProps {
  task: MilestoneTask;
  /** False if the task can no longer be late, or not yet: its plan has finished or is not mated. */
  canBeLate?: boolean;
}

/** A milestone of a plan or litter. A press ticks it off or clears the tick. */
export function TaskRow({ task, canBeLate = true }: TaskRowProps): ReactElement {
  const { t, formatNearDate } = useLocalizer();
  const { haptics } = useServices();
  const today = useToday();
  const completion = useOperation(setTaskCompletion);
  const isCompleted = task.completedDate !== null;

  function toggleCompletion(): void {
    haptics.playFeedback('selection');
    completion.run(task, !isCompleted);
  }

  function describeDate(): string {
    if (task.date === null) return t('breeding.milestones.day', { dayOffset: task.dayOffset });
    return task.date === today ? t('breeding.timeline.today') : formatNearDate(task.date, today);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isCompleted}
      feedback="highlight"
      onPress={toggleCompletion}
      style={rowStyles.row}
    >
      <TimelineContent
        icon={isCompleted ? CircleCheck : Circle}
        iconColor={isCompleted ? 'primary' : 'textMuted'}
        label={task.label}
        dateText={describeDate()}
        isLate={canBeLate && isTaskLate(task, today)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
});
