import type { ReactElement } from 'react';
import type { Outlook } from '@/outlook/useOutlook';

/** The props of Outlook's two views, the ranking and the grid. */
export interface OutlookViewProps {
  outlook: Outlook;
  /** The buttons at the right of the view's top row. */
  actions: ReactElement;
  status: ReactElement;
  footer: ReactElement;
}
