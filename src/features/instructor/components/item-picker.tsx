import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/chip';
import { SegmentedControl } from '@/components/segmented-control';
import { ErrorView, LoadingView } from '@/components/state-views';
import { COURSES, useCourse, getCourseSummary } from '@/content/courses';
import { AIRCRAFT, findAircraft, useChosenAircraft } from '@/features/aircraft';
import { useGradedProcedures } from '@/features/checklists';

import {
  getItemKey,
  type HomeworkItem,
  type ItemOption,
  listLessonOptions,
  listTestOptions,
  toggleItem,
} from '../homework-items';
import { OptionList } from './option-list';

const TABS = [
  { value: 'lessons', label: 'Lessons' },
  { value: 'tests', label: 'Tests' },
  { value: 'checklists', label: 'Checklists' },
] as const;

interface Selection {
  items: HomeworkItem[];
  onChange: (items: HomeworkItem[]) => void;
}

interface SourceChipsProps {
  sources: readonly { id: string; name: string }[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

/** The initial choice comes first, so that it is visible without scrolling. */
function SourceChips({ sources, selectedId, onSelect }: SourceChipsProps): ReactElement {
  const [initialId] = useState(selectedId);
  const orderedSources = [...sources].sort(
    (first, second) => Number(second.id === initialId) - Number(first.id === initialId),
  );
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8 }}
      >
        {orderedSources.map(({ id, name }) => (
          <Chip key={id} label={name} selected={id === selectedId} onPress={() => onSelect(id)} />
        ))}
      </ScrollView>
    </View>
  );
}

function ItemOptions({
  options,
  items,
  onChange,
}: Selection & { options: ItemOption[] | undefined }): ReactElement {
  if (!options) return <LoadingView />;
  const selectedKeys = items.map(getItemKey);
  return (
    <OptionList
      options={options.map(({ item, caption }) => ({
        key: getItemKey(item),
        title: item.title,
        subtitle: caption,
        selected: selectedKeys.includes(getItemKey(item)),
        onPress: () => onChange(toggleItem(items, item)),
      }))}
    />
  );
}

/** Starts at the instructor's own aircraft, unless the course is for another category. */
function ChecklistOptions({
  courseId,
  ...selection
}: Selection & { courseId: string }): ReactElement {
  const { aircraft: ownAircraft } = useChosenAircraft();
  const [aircraftId, setAircraftId] = useState<string>();
  const category = getCourseSummary(courseId)?.category;
  const defaultAircraft =
    [ownAircraft, ...AIRCRAFT].find((option) => option?.category === category) ?? AIRCRAFT[0];
  const aircraft = aircraftId ? findAircraft(aircraftId) : defaultAircraft;
  const options = useGradedProcedures(aircraft?.id)?.map(({ title, subjectId }): ItemOption => ({
    item: { kind: 'checklist', title: `${aircraft?.name}: ${title}`, subjectId },
    caption: 'From memory or in the cockpit',
  }));
  return (
    <>
      <SourceChips sources={AIRCRAFT} selectedId={aircraft?.id} onSelect={setAircraftId} />
      <ItemOptions key={aircraft?.id} options={options} {...selection} />
    </>
  );
}

export function ItemPicker({
  initialCourseId,
  ...selection
}: Selection & { initialCourseId: string }): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('lessons');
  const [courseId, setCourseId] = useState(initialCourseId);
  const { data: course, isError, refetch } = useCourse(courseId);
  const listOptions = tab === 'lessons' ? listLessonOptions : listTestOptions;

  return (
    <View className="flex-1 gap-2">
      <SegmentedControl label="Kind of homework" options={TABS} value={tab} onChange={setTab} />
      {tab === 'checklists' ? (
        <ChecklistOptions courseId={courseId} {...selection} />
      ) : (
        <>
          <SourceChips
            sources={COURSES.map(({ id, title }) => ({ id, name: title }))}
            selectedId={courseId}
            onSelect={setCourseId}
          />
          {isError ? (
            <ErrorView title="This course didn’t open" onRetry={() => void refetch()} />
          ) : (
            <ItemOptions
              key={`${tab}-${courseId}`}
              options={course && listOptions(course)}
              {...selection}
            />
          )}
        </>
      )}
    </View>
  );
}
