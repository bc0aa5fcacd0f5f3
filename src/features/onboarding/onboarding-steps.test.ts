import { listCertificates, listSteps, selectCourse } from './onboarding-steps';

const courses = [
  { id: 'private-airplane', certificate: 'private', category: 'airplane' },
  { id: 'private-helicopter', certificate: 'private', category: 'helicopter' },
  { id: 'drone', certificate: 'drone', category: 'drone' },
];

it('offers only certificates that have a course', () => {
  expect(listCertificates(courses)).toEqual(['private', 'drone']);
});

it('asks for the category when the certificate has two', () => {
  expect(listSteps(courses, 'private')).toContain('category');
});

it('skips the category when the certificate has one', () => {
  expect(listSteps(courses, 'drone')).not.toContain('category');
});

it('ignores a category that was chosen for another certificate', () => {
  expect(selectCourse(courses, { certificate: 'drone', category: 'helicopter' }).id).toBe('drone');
});
