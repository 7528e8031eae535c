import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { getDefaultPreferences, type Preferences } from '../../domain/settings/settings';
import { LocalizerContext } from '../../hooks/use-localizer';
import { useServices } from '../../hooks/use-services';
import { createLocalizer } from '../../i18n/localizer';

interface LocalizerProviderProps {
  /** Defaults to the device's preferences, for screens that are shown without a database. */
  preferences?: Preferences;
  children: ReactNode;
}

export function LocalizerProvider({ preferences, children }: LocalizerProviderProps): ReactElement {
  const { appEnvironment } = useServices();
  const [deviceLocale] = useState(appEnvironment.getDeviceLocale);
  const { language, dateFormat, weightUnit } = preferences ?? getDefaultPreferences(deviceLocale);
  const localizer = useMemo(
    () => createLocalizer({ language, dateFormat, weightUnit }, deviceLocale),
    [language, dateFormat, weightUnit, deviceLocale],
  );
  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}
