import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { Notice } from '@/components/notice';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import type { Course } from '@/content/course-schema';
import { formatCount } from '@/utils/format';

import type { ParsedReport } from '../test-report';

const MAX_NAMED_CODE_COUNT = 12;

function joinCodes(codes: string[]): string {
  const namedCodes = codes.slice(0, MAX_NAMED_CODE_COUNT).join(', ');
  const otherCount = codes.length - MAX_NAMED_CODE_COUNT;
  return otherCount > 0 ? `${namedCodes} and ${otherCount} more` : namedCodes;
}

export function ReportCodes({
  course,
  report,
}: {
  course: Course;
  report: ParsedReport;
}): ReactElement {
  const { coveredCodes, uncoveredCodes, unknownCodes } = report;
  return (
    <>
      {unknownCodes.length > 0 && (
        <Notice
          tone="danger"
          title="Not recognized in this course"
          message={joinCodes(unknownCodes)}
        />
      )}
      {uncoveredCodes.length > 0 && (
        <Notice tone="warning" title="No questions yet for" message={joinCodes(uncoveredCodes)} />
      )}
      {coveredCodes.length > 0 && (
        <>
          <SectionLabel title={`${formatCount(coveredCodes.length, 'element')} to drill`} />
          <ListGroup>
            {coveredCodes.map((code) => (
              <View key={code} className="p-3">
                <Text variant="strong" tone="primary">
                  {code}
                </Text>
                {code in course.acsTexts && (
                  <Text variant="caption" tone="muted">
                    {course.acsTexts[code]}
                  </Text>
                )}
              </View>
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
