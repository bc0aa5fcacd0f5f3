import type { ScreenMap } from '@/utils/navigation-types';

import { OwnChecklistItemScreen } from './screens/own-checklist-item-screen';
import { OwnChecklistOtherTextScreen } from './screens/own-checklist-other-text-screen';
import { OwnChecklistPracticeScreen } from './screens/own-checklist-practice-screen';
import { OwnChecklistScreen } from './screens/own-checklist-screen';
import { OwnChecklistTabsScreen } from './screens/own-checklist-tabs-screen';
import { UploadChecklistScreen } from './screens/upload-checklist-screen';
import { UploadJobScreen } from './screens/upload-job-screen';

export type UploadsParamList = {
  UploadChecklist: undefined;
  UploadJob: { jobId: string };
  OwnChecklist: { checklistId: string };
  OwnChecklistTabs: { checklistId: string };
  OwnChecklistOtherText: { checklistId: string };
  /** Without `itemId` it adds an item after `previousItemId`, or at the end of the tab. */
  OwnChecklistItem: {
    checklistId: string;
    tabId: string;
    itemId?: string;
    previousItemId?: string;
    action?: string;
  };
  /** Opens the section that contains `itemId`. */
  OwnChecklistPractice: { checklistId: string; itemId: string };
};

export const uploadsScreens: ScreenMap<UploadsParamList> = {
  UploadChecklist: () => UploadChecklistScreen,
  UploadJob: () => UploadJobScreen,
  OwnChecklist: () => OwnChecklistScreen,
  OwnChecklistTabs: () => OwnChecklistTabsScreen,
  OwnChecklistOtherText: () => OwnChecklistOtherTextScreen,
  OwnChecklistItem: () => OwnChecklistItemScreen,
  OwnChecklistPractice: () => OwnChecklistPracticeScreen,
};
