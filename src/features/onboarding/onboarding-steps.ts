import type { Category, Certificate, CourseSummary } from '@/content/course-schema';
import type { Profile } from '@/features/profile';

export interface OnboardingValues {
  displayName: string;
  role: Profile['role'];
  certificate: Certificate;
  category: Category;
  language: Profile['language'];
  homeAirport: string;
  state: string;
  startingPoint: 'firstLesson' | 'placement';
}

export type OnboardingStep = Exclude<keyof OnboardingValues, 'state'>;

const ALL_STEPS: OnboardingStep[] = [
  'displayName',
  'role',
  'certificate',
  'category',
  'language',
  'homeAirport',
  'startingPoint',
];

export function listCertificates(courses: CourseSummary[]): Certificate[] {
  return [...new Set(courses.map((course) => course.certificate))];
}

export function listCategories(courses: CourseSummary[], certificate: Certificate): Category[] {
  return courses
    .filter((course) => course.certificate === certificate)
    .map((course) => course.category);
}

/** The category is not asked for a certificate that has only one. */
export function listSteps(courses: CourseSummary[], certificate: Certificate): OnboardingStep[] {
  const hasCategoryChoice = listCategories(courses, certificate).length > 1;
  return ALL_STEPS.filter((step) => step !== 'category' || hasCategoryChoice);
}

/** The course with the chosen category, or the certificate's first course when it has no such one. */
export function selectCourse(
  courses: CourseSummary[],
  { certificate, category }: Pick<OnboardingValues, 'certificate' | 'category'>,
): CourseSummary {
  const candidates = courses.filter((course) => course.certificate === certificate);
  const course = candidates.find((candidate) => candidate.category === category) ?? candidates[0];
  if (!course) throw new Error(`selectCourse: certificate ${certificate} has no course`);
  return course;
}

export function isStepComplete(step: OnboardingStep, values: OnboardingValues): boolean {
  return values[step].trim() !== '';
}
