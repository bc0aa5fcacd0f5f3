import Plus from 'lucide-react-native/icons/plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { ActionDialog, QueryState, usePullToRefresh } from '@/features/community';
import type { ScreenProps } from '@/utils/navigation-types';

import { StudentHeader } from '../components/student-header';
import { StudentOverview } from '../components/student-overview';
import { StudentReadiness } from '../components/student-readiness';
import { StudentResults } from '../components/student-results';
import { useStudentDetail } from '../queries';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'readiness', label: 'Readiness' },
  { value: 'results', label: 'Results' },
] as const;

export function StudentScreen({ navigation, route }: ScreenProps<'Student'>): ReactElement {
  const { studentId } = route.params;
  const query = useStudentDetail(studentId);
  const refreshProps = usePullToRefresh(query);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('overview');
  const [isRemoving, setIsRemoving] = useState(false);

  return (
    <Screen
      {...refreshProps}
      title="Student"
      headerRight={
        query.isSuccess && (
          <IconButton icon={UserMinus} label="Remove student" onPress={() => setIsRemoving(true)} />
        )
      }
      footer={
        query.isSuccess && (
          <Button
            label="Assign homework"
            icon={Plus}
            onPress={() => navigation.navigate('NewAssignment', { studentId })}
          />
        )
      }
    >
      <QueryState query={query}>
        {(detail) => (
          <>
            <StudentHeader student={detail.student} />
            <SegmentedControl label="Section" options={TABS} value={tab} onChange={setTab} />
            {tab === 'overview' && <StudentOverview detail={detail} />}
            {tab === 'readiness' && <StudentReadiness detail={detail} />}
            {tab === 'results' && <StudentResults detail={detail} />}
            <Button
              label="View pilot card"
              variant="ghost"
              onPress={() => navigation.navigate('PilotCard', { userId: studentId })}
            />
            <ActionDialog
              visible={isRemoving}
              title={`Remove ${detail.student.displayName}?`}
              message="You stop seeing their progress, and your homework for them is removed."
              confirmLabel="Remove"
              request={(api) =>
                api.DELETE('/links/{linkId}', {
                  params: { path: { linkId: detail.student.linkId } },
                })
              }
              onClose={() => setIsRemoving(false)}
              onSuccess={() => navigation.goBack()}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
