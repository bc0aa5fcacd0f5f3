import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { useAppForm } from '@/components/form/use-app-form';
import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { Screen } from '@/components/screen';
import { LoadingView } from '@/components/state-views';
import { showSaveError } from '@/components/show-save-error';
import { CourseLoader, type LoadedCourse } from '@/features/questions';
import { useRecordWriter } from '@/sync';
import { useIsKeyboardVisible } from '@/utils/use-is-keyboard-visible';

import { ReportCodes } from '../components/report-codes';
import { testReports, useTestReportCodes } from '../queries';
import { drawReportQuestions, MAX_REPORT_CODE_COUNT, parseTestReport } from '../test-report';

const TITLE = 'FAA test report';
const MAX_TEXT_LENGTH = 4000;

function TestReportForm({
  course,
  history,
  savedCodes,
}: LoadedCourse & { savedCodes: string[] }): ReactElement {
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const writer = useRecordWriter(testReports);
  const textSchema = z
    .string()
    .refine(
      (text) => parseTestReport(course, text).coveredCodes.length > 0,
      'Enter at least one code that has questions',
    );

  const form = useAppForm({
    defaultValues: { text: savedCodes.join(' ') },
    validators: { onChange: z.object({ text: textSchema }) },
    onSubmit: async ({ value }) => {
      const { coveredCodes, uncoveredCodes } = parseTestReport(course, value.text);
      try {
        await writer.save(course.id, {
          acsCodes: [...coveredCodes, ...uncoveredCodes].slice(0, MAX_REPORT_CODE_COUNT),
        });
      } catch {
        showSaveError();
        return;
      }
      const questionIds = drawReportQuestions(course, coveredCodes, history, Math.random).map(
        ({ id }) => id,
      );
      navigation.navigate('Drill', { questionIds, title: TITLE });
    },
  });

  return (
    <Screen
      title={TITLE}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Drill these codes" />
        </form.AppForm>
      }
    >
      {!isKeyboardVisible && (
        <GradientBanner
          tone="violet"
          title="Fix what you missed"
          subtitle="Your examiner will ask about each code on your report."
          illustration={<Mascot pose="reading" size={96} />}
        />
      )}
      <form.AppField name="text">
        {(field) => (
          <>
            <field.TextField
              multiline
              label="ACS codes"
              hint="Type or paste them. Case and separators don't matter."
              placeholder={Object.values(course.questions)[0]?.acsCode}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={MAX_TEXT_LENGTH}
            />
            <ReportCodes course={course} report={parseTestReport(course, field.state.value)} />
          </>
        )}
      </form.AppField>
    </Screen>
  );
}

export function TestReportScreen(): ReactElement {
  const savedCodes = useTestReportCodes();
  if (!savedCodes) {
    return (
      <Screen title={TITLE}>
        <LoadingView />
      </Screen>
    );
  }
  return (
    <CourseLoader title={TITLE}>
      {(loadedCourse) => <TestReportForm {...loadedCourse} savedCodes={savedCodes} />}
    </CourseLoader>
  );
}
