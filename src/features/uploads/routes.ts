import type { ScreenMap } from '@/utils/navigation-types';

export type UploadsParamList = { UploadChecklist: undefined };

export const uploadsScreens: ScreenMap<UploadsParamList> = {};
