import type { ContentStep } from '../context';
import { bundleOfficialFigure } from '../sources/figures';
import { loadCourseFiles, loadLessons } from '../study/bank';
import { checkCourse, checkQuestions, checkUnits } from '../study/check-bank';
import { compileCourse, summarizeCourse } from '../study/compile-course';
import { formatCourseReport } from '../study/course-report';
import { buildServerStudy } from '../study/server-study';

const step: ContentStep = {
  compile(context) {
    const courses = loadCourseFiles(context)
      .filter(({ value }) => value.published)
      .map((courseFile) => compileCourse(context, courseFile));
    for (const course of courses) {
      context.outputs.writeAppData(`courses/${course.id}`, course);
      const notes = Object.values(course.lessons).flatMap((lesson) => lesson.notes);
      for (const { figure } of [...Object.values(course.questions), ...notes]) {
        if (figure?.type === 'official') bundleOfficialFigure(context, figure);
      }
    }
    context.outputs.writeAppJson('courses', courses.map(summarizeCourse));
    context.outputs.writeServerJson(
      'study',
      buildServerStudy(courses, [...loadLessons(context).values()]),
    );
  },

  check(context) {
    checkQuestions(context);
    checkUnits(context);
    for (const course of loadCourseFiles(context)) checkCourse(context, course);
    context.reportLines.push(...formatCourseReport(context, process.argv.includes('--uncovered')));
  },
};

export default step;
