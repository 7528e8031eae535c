import type { ComponentType } from 'react';

import type { IsoDate } from '../domain/dates/iso-date';

export interface DatePickerProps {
  readonly value: IsoDate;
  readonly maximumDate?: IsoDate;
  readonly languageTag: string;
  readonly accentColor: string;
  /** iOS reports only changes, so tapping the day of `value` does not call this. */
  readonly onSelect: (date: IsoDate) => void;
  /** Called when the picker has closed itself, as a dialog does. An inline picker stays open until it is unmounted. */
  readonly onClose: () => void;
}

/** The platform's calendar, shown while it is mounted: inline on iOS and as a dialog on Android. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
