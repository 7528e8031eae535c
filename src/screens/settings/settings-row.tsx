import type { ReactElement } from 'react';

import { Icon, type IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';

interface SettingsRowProps {
  icon: IconComponent;
  title: string;
  /** The current value, or what the row is for. */
  subtitle?: string;
  onPress?: () => void;
}

export function SettingsRow({ icon, ...rowProps }: SettingsRowProps): ReactElement {
  return <ListRow leading={<Icon icon={icon} color="primary" />} {...rowProps} />;
}
