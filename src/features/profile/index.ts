export { CATEGORY_OPTIONS, CERTIFICATE_OPTIONS } from './course-options';
export { AirportPicker } from './components/airport-picker';
export { CourseSheet } from './components/course-sheet';
export { useAccountRecord } from './use-account-record';
export {
  type Profile,
  useHasProfile,
  useProfile,
  useTimeZoneUpdate,
  useUpdateProfile,
} from './use-profile';
